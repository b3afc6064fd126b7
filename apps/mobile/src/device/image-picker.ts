import type { LocalFile } from './files';

export interface ImagePickerService {
  /** Returns the selected photo as a temporary square JPEG file, or null when the user cancels. */
  pickSquareImage(): Promise<LocalFile | null>;
}
