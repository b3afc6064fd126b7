import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { calculateProgress, type DraftFile, type FileService } from '../files';
import { getMimeType } from '../mime-types';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';

function ensureDirectory(parentDirectory: Directory, ...pathSegments: string[]): Directory {
  const directory = new Directory(parentDirectory, ...pathSegments);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

/** The system may purge the cache directory, where the camera writes, so drafts are kept under the documents. */
function ensureDraftDirectory(): Directory {
  return ensureDirectory(Paths.document, 'drafts');
}

async function listDrafts(): Promise<DraftFile[]> {
  return ensureDraftDirectory()
    .list()
    .map(({ uri, name }) => ({ uri, name: name.replace(/\.[^.]+$/, ''), mimeType: getMimeType(name) }));
}

async function deleteFile(uri: string): Promise<void> {
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}

/** Deletes the replies, invoices and reports that were downloaded before the app last terminated. */
export function deleteStaleDownloads(): void {
  ensureDirectory(Paths.cache, DOWNLOAD_DIRECTORY_NAME).delete();
}

export const files: FileService = {
  listDrafts,
  deleteFile,

  async saveDraft({ uri, mimeType }, name) {
    const source = new File(uri);
    const destination = new File(ensureDraftDirectory(), `${name}${source.extension}`);
    // `overwrite` deletes the destination first, which would destroy a draft that is saved onto itself.
    if (source.uri !== destination.uri) {
      await source.move(destination, { overwrite: true });
    }
    return { uri: destination.uri, name, mimeType };
  },

  async uploadFile({ url, file, onProgress, signal }) {
    const { status, body } = await new File(file.uri).upload(url, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': file.mimeType },
      sessionType: 'background',
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(calculateProgress(bytesSent, totalBytes)),
      signal,
    });
    return { status, body };
  },

  async downloadFile({ url, fileName, headers = {}, onProgress, signal }) {
    // One directory per download, so that concurrent downloads can have the same `fileName`.
    const directory = ensureDirectory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, randomUUID());
    try {
      const { uri } = await File.downloadFileAsync(url, new File(directory, fileName), {
        headers,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(calculateProgress(bytesWritten, totalBytes)),
        signal,
      });
      return { uri, mimeType: getMimeType(fileName) };
    } catch (error) {
      // Android leaves the partial file in place.
      directory.delete();
      throw error;
    }
  },
};
