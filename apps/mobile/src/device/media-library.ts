import type { LocalFile } from './files';

export type SaveResult = 'saved' | 'permission_denied';

export interface MediaLibraryService {
  /** Requests write-only access, then copies an image or a video to the photo library. */
  saveFile(file: LocalFile): Promise<SaveResult>;
}
