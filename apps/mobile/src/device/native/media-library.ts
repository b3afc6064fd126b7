import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { MediaLibraryService } from '../media-library';

export const mediaLibrary: MediaLibraryService = {
  async saveFile({ uri }) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (!granted) {
      return 'permission_denied';
    }
    await Asset.create(uri);
    return 'saved';
  },
};
