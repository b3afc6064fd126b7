import type { DeviceServices } from '../device-services';
import { callMedia } from './call-media';
import { createCaptureProtection } from './capture-protection';
import { cardPage } from './card-page';
import { deleteStaleDownloads, files } from './files';
import { imagePicker } from './image-picker';
import { mediaLibrary } from './media-library';
import { createNotifications } from './notifications';
import { pdfViewer } from './pdf-viewer';
import { permissions } from './permissions';
import { player } from './player';
import { recorder } from './recorder';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';

export function createNativeDeviceServices(): DeviceServices {
  deleteStaleDownloads();
  return {
    callMedia,
    captureProtection: createCaptureProtection(),
    cardPage,
    files,
    imagePicker,
    mediaLibrary,
    notifications: createNotifications(),
    pdfViewer,
    permissions,
    player,
    recorder,
    secureStorage,
    sharing,
  };
}
