import { createReplyDownloadUrlEndpoint } from '@reach/contracts/replies';
import { useEffect, useRef, useState } from 'react';

import { getErrorMessage, hasErrorCode } from '../../../api/errors';
import { useApiClient } from '../../../api/hooks';
import { useDeviceServices } from '../../../device/device-services';
import type { LocalFile } from '../../../device/files';
import { showToast } from '../../../ui/toast';
import { useSaveToPhotos } from '../../permissions/use-save-to-photos';

type ExportAction = 'download' | 'share';

const FAILURE_MESSAGES: Record<ExportAction, string> = {
  download: "Your reply wasn't saved. Try again.",
  share: "Your reply couldn't be shared. Try again.",
};

export interface ReplyExport {
  /** The export in progress. There is one at a time. */
  transfer: { requestId: string; action: ExportAction; percentage: number } | undefined;
  savedRequestIds: string[];
  exportReply: (requestId: string, action: ExportAction) => Promise<void>;
}

/** Downloads a reply to a temporary file, then saves it to the photo library or shares it. Unmounting cancels it. */
export function useReplyExport(): ReplyExport {
  const apiClient = useApiClient();
  const { files, sharing } = useDeviceServices();
  const saveToPhotos = useSaveToPhotos();
  const [transfer, setTransfer] = useState<ReplyExport['transfer']>();
  const [savedRequestIds, setSavedRequestIds] = useState<string[]>([]);
  const cleanupsRef = useRef<(() => void)[]>([]);

  useEffect(() => {
    const cleanups = cleanupsRef.current;
    return () => cleanups.forEach((runCleanup) => runCleanup());
  }, []);

  async function saveReply(requestId: string, file: LocalFile): Promise<void> {
    try {
      if (await saveToPhotos(file)) setSavedRequestIds((requestIds) => [...requestIds, requestId]);
    } finally {
      await files.deleteFile(file.uri);
    }
  }

  async function shareReply(file: LocalFile): Promise<void> {
    // On Android the receiving app can read the file after the share sheet has closed.
    cleanupsRef.current.push(() => void files.deleteFile(file.uri));
    await sharing.shareFile(file);
  }

  async function exportReply(requestId: string, action: ExportAction): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) setTransfer({ requestId, action, percentage: Math.floor(fraction * 100) });
    };
    cleanupsRef.current.push(() => controller.abort());
    onProgress(0);

    try {
      const { url } = await apiClient.callEndpoint(
        createReplyDownloadUrlEndpoint,
        { params: { id: requestId } },
        { signal },
      );
      const file = await files.downloadFile({
        url,
        fileName: `reply-${requestId.slice(0, 8)}.mp4`,
        signal,
        onProgress,
      });
      await (action === 'download' ? saveReply(requestId, file) : shareReply(file));
    } catch (error) {
      if (signal.aborted) return;
      showToast(hasErrorCode(error, 'reply_unavailable') ? getErrorMessage(error) : FAILURE_MESSAGES[action], 'error');
    } finally {
      // A progress event that arrives after this point must not show the transfer again.
      controller.abort();
      setTransfer(undefined);
    }
  }

  return { transfer, savedRequestIds, exportReply };
}
