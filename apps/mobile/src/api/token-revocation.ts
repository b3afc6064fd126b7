import { deleteSessionEndpoint } from '@reach/contracts/auth';

import type { SecureStorageService } from '../device/secure-storage';
import type { ApiClient } from './api-client';
import { hasErrorCode } from './errors';

const UNREVOKED_TOKEN_KEY = 'unrevoked-token';

/** Stores `token` until the call succeeds, because the server sends push messages until the session is revoked. */
export async function revokeToken(
  apiClient: ApiClient,
  secureStorage: SecureStorageService,
  token: string,
): Promise<void> {
  await secureStorage.setItem(UNREVOKED_TOKEN_KEY, token);
  const isRevoked = await apiClient.callEndpoint(deleteSessionEndpoint, {}, { token }).then(
    () => true,
    (error) => hasErrorCode(error, 'unauthenticated'),
  );
  if (isRevoked) await secureStorage.deleteItem(UNREVOKED_TOKEN_KEY);
}

/** Completes a sign-out that happened offline or was interrupted. */
export async function retryTokenRevocation(apiClient: ApiClient, secureStorage: SecureStorageService): Promise<void> {
  const token = await secureStorage.getItem(UNREVOKED_TOKEN_KEY);
  if (token) await revokeToken(apiClient, secureStorage, token);
}
