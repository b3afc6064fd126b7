import { userSchema } from '@reach/contracts/users';
import { z } from 'zod';

import type { SecureStorageService } from '../device/secure-storage';

export const SESSION_STORAGE_KEY = 'session';

/** The user is stored beside the token so that the app can choose its first screen offline. */
const sessionSchema = z.object({
  token: z.string(),
  /** Null until sign-up is complete. */
  user: userSchema.nullable(),
  hasCreatorProfile: z.boolean(),
});
export type Session = z.output<typeof sessionSchema>;

/** Returns null when no session is stored or it is unreadable, as after a reset of the Android keystore. */
export async function readStoredSession(secureStorage: SecureStorageService): Promise<Session | null> {
  try {
    const json = await secureStorage.getItem(SESSION_STORAGE_KEY);
    return json === null ? null : sessionSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
