import { APP_NAME } from '@reach/contracts/brand';

import { useDeviceServices } from '../../device/device-services';
import type { LocalFile } from '../../device/files';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';
import { useConfirmation } from '../../ui/use-confirmation';

const PERMISSION_PROMPT = {
  title: 'Allow access to your photos',
  message: `${APP_NAME} needs your permission to save to your photo library. You can allow it in Settings.`,
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
  isDestructive: false,
};

/** Returns a function that saves to the photo library, tells the user the result, and resolves to whether it saved. */
export function useSaveToPhotos(): (file: LocalFile) => Promise<boolean> {
  const { mediaLibrary, permissions } = useDeviceServices();
  const requestConfirmation = useConfirmation();

  async function offerSettings(): Promise<void> {
    if (await requestConfirmation(PERMISSION_PROMPT)) await permissions.openSettings();
  }

  return async (file) => {
    if ((await mediaLibrary.saveFile(file)) === 'permission_denied') {
      void offerSettings();
      return false;
    }
    playHaptic('success');
    showToast('Saved to your photos');
    return true;
  };
}
