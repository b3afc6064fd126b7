import { setImageAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../sharing';

export const sharing: SharingService = {
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyImage({ uri }) {
    await setImageAsync(await new File(uri).base64());
  },
};
