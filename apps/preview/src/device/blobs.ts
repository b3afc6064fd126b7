import type { LocalFile } from '@reach/mobile/src/device/files';

const fileNamesByUri = new Map<string, string>();

export function createLocalFile(blob: Blob): LocalFile {
  const uri = URL.createObjectURL(blob);
  if (blob instanceof File) {
    fileNamesByUri.set(uri, blob.name);
  }
  return { uri, mimeType: blob.type };
}

export function saveToDownloads({ uri }: LocalFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileNamesByUri.get(uri) ?? '' }).click();
}

export async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

export async function saveJpeg(bitmap: ImageBitmap): Promise<LocalFile> {
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return createLocalFile(await canvas.convertToBlob({ type: 'image/jpeg' }));
}
