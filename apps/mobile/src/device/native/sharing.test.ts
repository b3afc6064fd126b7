import { setImageAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-clipboard', () => ({ setImageAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const VIDEO = { uri: 'file:///cache/recording.mov', mimeType: 'video/quicktime' };

test('shares a file with its MIME type', async () => {
  await sharing.shareFile(VIDEO);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/recording.mov', { mimeType: 'video/quicktime' });
});

test('shares text as a message, which both platforms accept', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('Ask me anything');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Ask me anything' });
});

test('copies an image to the clipboard as Base64', async () => {
  File.mockImplementation(() => ({ base64: async () => 'iVBORw0KGgo=' }));

  await sharing.copyImage({ uri: 'file:///cache/banner.png', mimeType: 'image/png' });

  expect(setImageAsync).toHaveBeenCalledWith('iVBORw0KGgo=');
});
