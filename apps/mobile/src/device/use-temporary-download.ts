import { useCallback, useEffect, useRef } from 'react';

import { useDeviceServices } from './device-services';
import type { DownloadOptions, LocalFile } from './files';

type TemporaryDownload = (
  options: Omit<DownloadOptions, 'signal'>,
  cancelSignal?: AbortSignal,
) => Promise<LocalFile | null>;

/**
 * Returns a function that downloads to a temporary file. Unmounting or `cancelSignal` cancels a download, which then
 * resolves to null, and deletes its file. It is not deleted sooner because on Android the app that receives a shared
 * file can read it after the share sheet has closed.
 */
export function useTemporaryDownload(): TemporaryDownload {
  const { files } = useDeviceServices();
  const controllerRef = useRef(new AbortController());

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    return () => controller.abort();
  }, []);

  return useCallback(
    async (options, cancelSignal) => {
      const controller = new AbortController();
      const { signal } = controller;
      for (const sourceSignal of [controllerRef.current.signal, cancelSignal]) {
        if (sourceSignal?.aborted) return null;
        sourceSignal?.addEventListener('abort', () => controller.abort());
      }
      try {
        const file = await files.downloadFile({ ...options, signal });
        if (signal.aborted) {
          await files.deleteFile(file.uri);
          return null;
        }
        signal.addEventListener('abort', () => void files.deleteFile(file.uri));
        return file;
      } catch (error) {
        if (signal.aborted) return null;
        throw error;
      }
    },
    [files],
  );
}
