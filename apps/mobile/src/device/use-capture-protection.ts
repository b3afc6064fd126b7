import { useEffect, useState } from 'react';

import { useDeviceServices } from './device-services';

/** Render no protected video while `pending`, and warn the user when `unsupported`. */
export type CaptureProtectionStatus = 'pending' | 'blocked' | 'unsupported';

/** Blocks screenshots and screen recording while the calling component is mounted and `isEnabled` is true. */
export function useCaptureProtection(isEnabled = true): CaptureProtectionStatus {
  const { captureProtection } = useDeviceServices();
  const [status, setStatus] = useState<CaptureProtectionStatus>('pending');

  useEffect(() => {
    if (!isEnabled) return;
    let isCurrent = true;
    const lockPromise = captureProtection.acquireLock();
    void lockPromise.then(({ isCaptureBlocked }) => {
      if (isCurrent) setStatus(isCaptureBlocked ? 'blocked' : 'unsupported');
    });

    return () => {
      isCurrent = false;
      setStatus('pending');
      void lockPromise.then((lock) => lock.release());
    };
  }, [captureProtection, isEnabled]);

  return isEnabled ? status : 'pending';
}
