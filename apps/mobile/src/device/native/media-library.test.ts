import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { mediaLibrary } from './media-library';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

const VIDEO = { uri: 'file:///cache/recording.mov', mimeType: 'video/quicktime' };

test('saves with write-only access', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  await expect(mediaLibrary.saveFile(VIDEO)).resolves.toBe('saved');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(Asset.create).toHaveBeenCalledWith('file:///cache/recording.mov');
});

test('saves nothing when permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(mediaLibrary.saveFile(VIDEO)).resolves.toBe('permission_denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
