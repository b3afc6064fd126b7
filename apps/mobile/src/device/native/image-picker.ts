import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { calculateSquareCrop, type ImagePickerService } from '../image-picker';
import { saveJpeg } from './jpeg';

export const imagePicker: ImagePickerService = {
  async pickSquareImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    // The size in `asset` can differ from the size of its file, as for a cropped GIF on iOS.
    const image = await ImageManipulator.manipulate(asset.uri).renderAsync();
    // The iOS editor can return a non-square crop, and the server cannot decode HEIC.
    const { originX, originY, cropSize, outputSize } = calculateSquareCrop(image);
    return saveJpeg(
      ImageManipulator.manipulate(image)
        .crop({ originX, originY, width: cropSize, height: cropSize })
        .resize({ width: outputSize, height: outputSize }),
    );
  },
};
