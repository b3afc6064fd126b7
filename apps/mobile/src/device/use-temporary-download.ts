import { useCallback, useEffect, useRef } from 'react';

import { useDeviceServices } from './device-services';
import type { DownloadOptions, LocalFile } from './files';

type TemporaryDownload = (options: Omit<DownloadOptions, 'signal'>) => Promise<LocalFile | null>;

/**
 * Returns a function that downloads to a temporary file. Unmounting cancels a download, which then resolves to null,
 * and deletes the files. They are not deleted sooner because on Android the app that receives a shared file can read
 * it after the share sheet has closed.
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
    async (options) => {
      const { signal } = controllerRef.current;
      if (signal.aborted) return null;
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
