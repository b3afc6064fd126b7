import { createReplyDownloadUrlEndpoint } from '@reach/contracts/replies';
import { useRef, useState } from 'react';

import { getErrorMessage, hasErrorCode } from '../../../api/errors';
import { useApiClient } from '../../../api/hooks';
import { useDeviceServices } from '../../../device/device-services';
import type { LocalFile } from '../../../device/files';
import { useTemporaryDownload } from '../../../device/use-temporary-download';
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
  cancelExport: () => void;
}

/** Downloads a reply to a temporary file, then saves it to the photo library or shares it. Unmounting cancels it. */
export function useReplyExport(): ReplyExport {
  const apiClient = useApiClient();
  const { files, sharing } = useDeviceServices();
  const downloadFile = useTemporaryDownload();
  const saveToPhotos = useSaveToPhotos();
  const [transfer, setTransfer] = useState<ReplyExport['transfer']>();
  const [savedRequestIds, setSavedRequestIds] = useState<string[]>([]);
  const controllerRef = useRef<AbortController>(undefined);

  async function saveReply(requestId: string, file: LocalFile): Promise<void> {
    try {
      if (await saveToPhotos(file)) setSavedRequestIds((requestIds) => [...requestIds, requestId]);
    } finally {
      await files.deleteFile(file.uri);
    }
  }

  function updateProgress(fraction: number): void {
    // A progress event can arrive after the transfer has ended.
    setTransfer((current) => current && { ...current, percentage: Math.floor(fraction * 100) });
  }

  async function exportReply(requestId: string, action: ExportAction): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setTransfer({ requestId, action, percentage: 0 });
    try {
      const { url } = await apiClient.callEndpoint(createReplyDownloadUrlEndpoint, { params: { id: requestId } });
      const fileName = `reply-${requestId.slice(0, 8)}.mp4`;
      const file = await downloadFile({ url, fileName, onProgress: updateProgress }, controller.signal);
      if (!file) return;
      await (action === 'download' ? saveReply(requestId, file) : sharing.shareFile(file));
    } catch (error) {
      showToast(hasErrorCode(error, 'reply_unavailable') ? getErrorMessage(error) : FAILURE_MESSAGES[action], 'error');
    } finally {
      setTransfer(undefined);
    }
  }

  return { transfer, savedRequestIds, exportReply, cancelExport: () => controllerRef.current?.abort() };
}
