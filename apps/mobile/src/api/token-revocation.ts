import { deleteSessionEndpoint } from '@reach/contracts/auth';

import type { SecureStorageService } from '../device/secure-storage';
import type { ApiClient } from './api-client';
import { hasErrorCode } from './errors';

const UNREVOKED_TOKEN_KEY = 'unrevoked-token';

/** Keeps `token` for a retry if the call fails, because the server sends push messages until the session is revoked. */
export async function revokeToken(
  apiClient: ApiClient,
  secureStorage: SecureStorageService,
  token: string,
): Promise<void> {
  const isRevoked = await apiClient.callEndpoint(deleteSessionEndpoint, {}, { token }).then(
    () => true,
    (error) => hasErrorCode(error, 'unauthenticated'),
  );
  if (isRevoked) await secureStorage.deleteItem(UNREVOKED_TOKEN_KEY);
  else await secureStorage.setItem(UNREVOKED_TOKEN_KEY, token);
}

/** Completes a sign-out that happened offline. */
export async function retryTokenRevocation(apiClient: ApiClient, secureStorage: SecureStorageService): Promise<void> {
  const token = await secureStorage.getItem(UNREVOKED_TOKEN_KEY);
  if (token) await revokeToken(apiClient, secureStorage, token);
}
