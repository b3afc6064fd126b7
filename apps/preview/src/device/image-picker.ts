import { calculateSquareCrop, type ImagePickerService } from '@reach/mobile/src/device/image-picker';

import { saveJpeg } from './blobs';

function selectImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const imagePicker: ImagePickerService = {
  async pickSquareImage() {
    const file = await selectImageFile();
    if (!file) {
      return null;
    }
    const image = await createImageBitmap(file);
    const { originX, originY, cropSize, outputSize } = calculateSquareCrop(image);
    return saveJpeg(
      await createImageBitmap(image, originX, originY, cropSize, cropSize, {
        resizeWidth: outputSize,
        resizeHeight: outputSize,
        resizeQuality: 'high',
      }),
    );
  },
};
