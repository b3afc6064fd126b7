import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { imagePicker } from './image-picker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function stubImageManipulator(decodedSize = { width: 4032, height: 3024 }) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/image.jpg' });
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ ...decodedSize, saveAsync }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { ...context, saveAsync };
}

describe('pickSquareImage', () => {
  const heicPhoto = { uri: 'file:///photo.heic', width: 4032, height: 3024 };

  test('converts the photo to JPEG', async () => {
    const { saveAsync } = stubImageManipulator();
    launchImageLibraryAsync.mockResolvedValue({ assets: [heicPhoto] });

    await expect(imagePicker.pickSquareImage()).resolves.toEqual({
      uri: 'file:///cache/image.jpg',
      mimeType: 'image/jpeg',
    });
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  });

  test('reduces the photo to a centered square of 1080 pixels', async () => {
    const { crop, resize } = stubImageManipulator();
    launchImageLibraryAsync.mockResolvedValue({ assets: [heicPhoto] });

    await imagePicker.pickSquareImage();

    expect(crop).toHaveBeenCalledWith({ originX: 504, originY: 0, width: 3024, height: 3024 });
    expect(resize).toHaveBeenCalledWith({ width: 1080, height: 1080 });
  });

  test('crops by the size of the decoded file when the picker reports another size', async () => {
    const { crop } = stubImageManipulator({ width: 300, height: 200 });
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.gif', width: 750, height: 750 }] });

    await imagePicker.pickSquareImage();

    expect(crop).toHaveBeenCalledWith({ originX: 50, originY: 0, width: 200, height: 200 });
  });

  test('opens the library for images with a square crop', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    await imagePicker.pickSquareImage();

    expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
  });

  test('rejects when the file cannot be decoded', async () => {
    ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('Decoding failed')) });
    launchImageLibraryAsync.mockResolvedValue({ assets: [heicPhoto] });

    await expect(imagePicker.pickSquareImage()).rejects.toThrow('Decoding failed');
  });

  test('returns null when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    await expect(imagePicker.pickSquareImage()).resolves.toBeNull();
  });
});
