import type { DeviceServices } from '@reach/mobile/src/device/device-services';

import { readBlob, saveToDownloads } from './blobs';
import { callMedia } from './call-media';
import { cardPage } from './card-page';
import { files } from './files';
import { imagePicker } from './image-picker';
import { pdfViewer } from './pdf-viewer';
import { permissions } from './permissions';
import { player } from './player';
import { recorder } from './recorder';

const NOTIFICATION_PERMISSION_KEY = 'preview.notificationPermission';

export const browserDeviceServices: DeviceServices = {
  callMedia,
  cardPage,
  files,
  imagePicker,
  pdfViewer,
  permissions,
  player,
  recorder,

  // A browser cannot block capture, so the app shows its warning.
  captureProtection: {
    // A browser cannot block capture. The screenshot suite sets this key to show a phone's layout.
    acquireLock: async () => ({
      isCaptureBlocked: sessionStorage.getItem('preview.capture') === 'blocked',
      release: () => {},
    }),
  },

  mediaLibrary: {
    async saveFile(file) {
      // A browser has no photo permission, so the screenshot suite denies it with this key.
      if (sessionStorage.getItem('preview.photoPermission') === 'denied') return 'permission_denied';
      saveToDownloads(file);
      return 'saved';
    },
  },

  // The preview receives no push messages; only the permission flow is simulated.
  notifications: {
    getPermissionStatus: async () => (sessionStorage.getItem(NOTIFICATION_PERMISSION_KEY) ? 'granted' : 'undetermined'),
    async requestPermission() {
      sessionStorage.setItem(NOTIFICATION_PERMISSION_KEY, 'granted');
      return 'granted';
    },
    getPushToken: async () => null,
    addTapListener: () => () => {},
    setBadgeCount: async () => {},
    dismissNotifications: async () => {},
  },

  secureStorage: {
    getItem: async (key) => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    deleteItem: async (key) => sessionStorage.removeItem(key),
  },

  sharing: {
    shareFile: async (file) => saveToDownloads(file),
    async shareText(text) {
      window.prompt('On a phone this opens the share sheet with:', text);
    },
    copyImage: ({ uri, mimeType }) => navigator.clipboard.write([new ClipboardItem({ [mimeType]: readBlob(uri) })]),
  },
};
