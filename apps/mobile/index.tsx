import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/app';
import { resolveApiUrl } from './src/device/api-url';
import { createNativeDeviceServices } from './src/device/native/native-device-services';

const metroHostname = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
const apiUrl = resolveApiUrl(metroHostname);
const deviceServices = createNativeDeviceServices();

function Root(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App deviceServices={deviceServices} apiUrl={apiUrl} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
