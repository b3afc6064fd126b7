import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FileService, LocalFile } from '../../device/files';

interface StoredDraft {
  requestId: string;
  file: LocalFile;
  /** Whether the Creator pressed Send. Only such a draft is uploaded after a restart. */
  isSubmitted: boolean;
}

function getSubmittedKey(requestId: string): string {
  return `submitted-reply.${requestId}`;
}

export function storeSubmittedFlag(requestId: string, isSubmitted: boolean): Promise<void> {
  const key = getSubmittedKey(requestId);
  return isSubmitted ? AsyncStorage.setItem(key, 'true') : AsyncStorage.removeItem(key);
}

/** A draft file's name is the id of its request. */
export async function listStoredDrafts(files: FileService): Promise<StoredDraft[]> {
  const draftFiles = await files.listDrafts();
  return Promise.all(
    draftFiles.map(async (file) => ({
      requestId: file.name,
      file,
      isSubmitted: (await AsyncStorage.getItem(getSubmittedKey(file.name))) !== null,
    })),
  );
}
