export interface LocalFile {
  uri: string;
  mimeType: string;
}

/** A video in durable storage. Persist `name`, not `uri`: iOS changes the app's container path on each update. */
export interface DraftFile extends LocalFile {
  name: string;
}

interface TransferOptions {
  url: string;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadOptions extends TransferOptions {
  file: LocalFile;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface DownloadOptions extends TransferOptions {
  /** Name of the temporary file, with its extension. The share sheet displays it. */
  fileName: string;
  headers?: Record<string, string>;
}

export interface FileService {
  /** Moves a recorded video to storage that survives a restart, replacing any draft with the same `name`. */
  saveDraft(file: LocalFile, name: string): Promise<DraftFile>;
  listDrafts(): Promise<DraftFile[]>;
  /** Deletes a draft or a temporary file. Succeeds when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Sends `file` as the body of a PUT. Resolves on every HTTP status; rejects on a network error or an abort. */
  uploadFile(options: UploadOptions): Promise<UploadResponse>;
  /** Downloads to a temporary file that the caller deletes. Rejects on a non-2xx status, a network error or an abort. */
  downloadFile(options: DownloadOptions): Promise<LocalFile>;
}

/** Returns the completed fraction of a transfer. `totalBytes` is not positive when there is no Content-Length. */
export function calculateProgress(transferredBytes: number, totalBytes: number): number {
  return totalBytes > 0 ? Math.min(transferredBytes / totalBytes, 1) : 0;
}
