import type { LocalFile } from './files';

export interface ImagePickerService {
  /** Returns the selected photo as a temporary square JPEG file, or null when the user cancels. */
  pickSquareImage(): Promise<LocalFile | null>;
}

const MAX_OUTPUT_SIZE_PX = 1080;

interface SquareCrop {
  originX: number;
  originY: number;
  cropSize: number;
  outputSize: number;
}

/** Returns the largest centered square of an image, and the size to scale it to. All values are in pixels. */
export function calculateSquareCrop({ width, height }: { width: number; height: number }): SquareCrop {
  const cropSize = Math.min(width, height);
  return {
    originX: Math.floor((width - cropSize) / 2),
    originY: Math.floor((height - cropSize) / 2),
    cropSize,
    outputSize: Math.min(cropSize, MAX_OUTPUT_SIZE_PX),
  };
}
