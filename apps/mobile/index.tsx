import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/app';
import { resolveApiUrl } from './src/device/api-url';
import { createNativeDeviceServices } from './src/device/native/native-device-services';
import { FontScaleContext } from './src/ui/font-scale';

const metroHostname = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
const apiUrl = resolveApiUrl(metroHostname);
const deviceServices = createNativeDeviceServices();

function Root(): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <FontScaleContext value={fontScale}>
        <App deviceServices={deviceServices} apiUrl={apiUrl} />
      </FontScaleContext>
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
