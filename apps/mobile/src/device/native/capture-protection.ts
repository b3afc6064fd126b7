import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import type { CaptureProtectionService } from '../capture-protection';

async function blockCapture(): Promise<boolean> {
  try {
    await preventScreenCaptureAsync();
    return true;
  } catch (error) {
    console.warn('preventScreenCaptureAsync failed', error);
    return false;
  }
}

function unblockCapture(): void {
  allowScreenCaptureAsync().catch((error: unknown) => console.warn('allowScreenCaptureAsync failed', error));
}

/** Counts locks here and uses the module's default key, because a second key can leave the iOS window black. */
export function createCaptureProtection(): CaptureProtectionService {
  let lockCount = 0;
  let blockResult = Promise.resolve(false);

  return {
    async acquireLock() {
      lockCount += 1;
      if (lockCount === 1) {
        blockResult = blockCapture();
      }

      let isReleased = false;
      return {
        isCaptureBlocked: await blockResult,
        release() {
          if (isReleased) {
            return;
          }
          isReleased = true;
          lockCount -= 1;
          if (lockCount === 0) {
            unblockCapture();
          }
        },
      };
    },
  };
}
