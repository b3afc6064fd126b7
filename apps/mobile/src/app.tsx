import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { ApiProvider } from './api/api-provider';
import { DeviceServicesProvider, type DeviceServices } from './device/device-services';
import { AppNavigation } from './navigation/app-navigation';
import { FONT_ASSETS } from './ui/font-assets';
import { UiProvider } from './ui/ui-provider';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  deviceServices: DeviceServices;
  apiUrl: string;
}

/** Requires a safe-area context and `FontScaleContext`, which the entry point provides. */
export function App({ deviceServices, apiUrl }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <DeviceServicesProvider deviceServices={deviceServices}>
      <ApiProvider apiUrl={apiUrl}>{(areFontsLoaded || fontError !== null) && <LoadedApp />}</ApiProvider>
    </DeviceServicesProvider>
  );
}

function LoadedApp(): ReactNode {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <UiProvider>
      <AppNavigation />
    </UiProvider>
  );
}
