import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ReplyUpload, UploadManager } from './upload-manager';

export const UploadManagerContext = createContext<UploadManager | null>(null);

export function useUploadManager(): UploadManager {
  const uploadManager = use(UploadManagerContext);
  if (uploadManager === null) throw new Error('useUploadManager was called outside a ReplyUploadsProvider');
  return uploadManager;
}

/** Returns the request's draft, or undefined without one. Re-renders on every progress event. */
export function useReplyUpload(requestId: string): ReplyUpload | undefined {
  return useStore(useUploadManager().store, ({ uploads }) => uploads.get(requestId));
}

/** Returns the ids of the DMs whose reply is being sent or failed to send. Does not re-render on progress. */
export function useSubmittedRequestIds(): string[] {
  return useStore(
    useUploadManager().store,
    useShallow(({ uploads }) =>
      [...uploads.keys()].filter((requestId) => uploads.get(requestId)?.status !== 'recorded'),
    ),
  );
}
