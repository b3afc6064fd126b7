import '@expo/metro-runtime';
import './src/per-window-storage';

import { App } from '@reach/mobile/src/app';
import { resolveApiUrl } from '@reach/mobile/src/device/api-url';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { browserDeviceServices } from './src/device/browser-device-services';
import { PhoneFrame } from './src/phone-frame';

// Browser tests share one export between several servers, and select theirs with `preview.apiUrl`.
const apiUrl = sessionStorage.getItem('preview.apiUrl') ?? resolveApiUrl(window.location.hostname);

function Root(): ReactElement {
  return (
    <PhoneFrame>
      <App deviceServices={browserDeviceServices} apiUrl={apiUrl} />
    </PhoneFrame>
  );
}

registerRootComponent(Root);
