import { createContext, use, type ReactElement, type ReactNode } from 'react';

import type { CallMediaService } from './call-media';
import type { CaptureProtectionService } from './capture-protection';
import type { CardPageService } from './card-page';
import type { FileService } from './files';
import type { ImagePickerService } from './image-picker';
import type { MediaLibraryService } from './media-library';
import type { NotificationService } from './notifications';
import type { PdfViewerService } from './pdf-viewer';
import type { PermissionService } from './permissions';
import type { PlayerService } from './player';
import type { RecorderService } from './recorder';
import type { SecureStorageService } from './secure-storage';
import type { SharingService } from './sharing';

/** The capabilities that need a native module. The entry point passes an implementation to `<App>`. */
export interface DeviceServices {
  callMedia: CallMediaService;
  captureProtection: CaptureProtectionService;
  cardPage: CardPageService;
  files: FileService;
  imagePicker: ImagePickerService;
  mediaLibrary: MediaLibraryService;
  notifications: NotificationService;
  pdfViewer: PdfViewerService;
  permissions: PermissionService;
  player: PlayerService;
  recorder: RecorderService;
  secureStorage: SecureStorageService;
  sharing: SharingService;
}

const DeviceServicesContext = createContext<DeviceServices | null>(null);

interface DeviceServicesProviderProps {
  deviceServices: DeviceServices;
  children: ReactNode;
}

export function DeviceServicesProvider({ deviceServices, children }: DeviceServicesProviderProps): ReactElement {
  return <DeviceServicesContext value={deviceServices}>{children}</DeviceServicesContext>;
}

export function useDeviceServices(): DeviceServices {
  const deviceServices = use(DeviceServicesContext);
  if (deviceServices === null) {
    throw new Error('useDeviceServices was called outside a DeviceServicesProvider');
  }
  return deviceServices;
}
