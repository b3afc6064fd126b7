import type { PaidRequest } from '@reach/contracts/requests';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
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
  if (reply) showToast(`Reply sent to ${seeker.displayName}`);
  else showToast(`The DM from ${seeker.displayName} closed before your reply was sent.`, 'error');
}

function isRecorderOpen(
  route: { name: string; params?: { requestId?: string } } | undefined,
  requestId: string,
): boolean {
  return route?.name === 'RecordReply' && route.params?.requestId === requestId;
}

/** Keeps uploads running while the Creator moves between screens. */
export function ReplyUploadsProvider({ children }: PropsWithChildren): ReactNode {
  const { apiClient, queryClient } = useSession();
  const { files, recorder } = useDeviceServices();
  const navigationContainer = use(NavigationContainerRefContext);
  const [uploadManager] = useState(
    () =>
      new UploadManager({ apiClient, files, recorder }, (request) => {
        storeRequest(queryClient, request);
        playHaptic(request.reply ? 'success' : 'error');
        // The request's recorder shows the outcome itself.
        if (!isRecorderOpen(navigationContainer?.getCurrentRoute(), request.id)) announceOutcome(request);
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
