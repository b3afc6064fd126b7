import { SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import type { LocalFile } from '../files';

const JPEG_QUALITY = 0.85;

/** Renders `context` to a temporary JPEG file. */
export async function saveJpeg(context: ImageManipulatorContext): Promise<LocalFile> {
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, mimeType: 'image/jpeg' };
}
