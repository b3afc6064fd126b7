import type { LocalFile } from './files';

/** Each method opens the system share sheet, and resolves whether the user shares or cancels. */
export interface SharingService {
  shareFile(file: LocalFile): Promise<void>;
  /** `text` may be a URL or contain one. */
  shareText(text: string): Promise<void>;
}
