import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { calculateSquareCrop, type ImagePickerService } from '../image-picker';
import { saveJpeg } from './jpeg';

export const imagePicker: ImagePickerService = {
  async pickSquareImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
    const image = assets?.[0];
    if (!image) {
      return null;
    }
    // The iOS editor can return a non-square crop, and the server cannot decode HEIC.
    const { originX, originY, cropSize, outputSize } = calculateSquareCrop(image);
    return saveJpeg(
      ImageManipulator.manipulate(image.uri)
        .crop({ originX, originY, width: cropSize, height: cropSize })
        .resize({ width: outputSize, height: outputSize }),
    );
  },
};
