import type { PaidRequest } from '@reach/contracts/requests';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { storeRequest } from '../../api/request-cache';
import { useSession } from '../../api/session';
import { useDeviceServices } from '../../device/device-services';
import { playHaptic } from '../../ui/haptics';
import { showToast } from '../../ui/toast';
import { DraftExpiry } from './draft-expiry';
import { UploadManager } from './upload-manager';
import { UploadManagerContext } from './use-reply-upload';

function announceOutcome({ reply, seeker }: PaidRequest): void {
  playHaptic(reply ? 'success' : 'error');
  if (reply) showToast(`Reply sent to ${seeker.displayName}`);
  else showToast(`The DM from ${seeker.displayName} closed before your reply was sent.`, 'error');
}

/** Keeps uploads running while the Creator moves between screens. */
export function ReplyUploadsProvider({ children }: PropsWithChildren): ReactNode {
  const { apiClient, queryClient } = useSession();
  const { files, recorder } = useDeviceServices();
  const [uploadManager] = useState(
    () =>
      new UploadManager({ apiClient, files, recorder }, (request) => {
        storeRequest(queryClient, request);
        announceOutcome(request);
      }),
  );
  const requestIds = useStore(
    uploadManager.store,
    useShallow(({ uploads }) => [...uploads.keys()]),
  );

  useEffect(() => {
    void uploadManager.restoreDrafts();
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (isOnline) uploadManager.resendFailedDrafts();
    });
    return () => {
      unsubscribe();
      uploadManager.abortAllUploads();
    };
  }, [uploadManager]);

  return (
    <UploadManagerContext value={uploadManager}>
      {children}
      {requestIds.map((requestId) => (
        <DraftExpiry key={requestId} requestId={requestId} />
      ))}
    </UploadManagerContext>
  );
}
