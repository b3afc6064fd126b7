import type { LocalFile } from './files';

/** The share methods open the system share sheet, and resolve whether the user shares or cancels. */
export interface SharingService {
  shareFile(file: LocalFile): Promise<void>;
  /** `text` may be a URL or contain one. */
  shareText(text: string): Promise<void>;
  /** Copies a PNG to the clipboard. */
  copyImage(file: LocalFile): Promise<void>;
}
