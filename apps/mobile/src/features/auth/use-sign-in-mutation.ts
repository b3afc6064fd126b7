import { createSessionEndpoint } from '@reach/contracts/auth';
import { getOwnCreatorProfileEndpoint } from '@reach/contracts/creators';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '../../api/api-client';
import { useSession } from '../../api/session';

/** Also returns false when the call fails, because the onboarding screen repeats the check. */
function checkCreatorProfile(apiClient: ApiClient, token: string): Promise<boolean> {
  return apiClient.callEndpoint(getOwnCreatorProfileEndpoint, {}, { token }).then(
    () => true,
    () => false,
  );
}

/** The mutation's variable is the code that was sent to `email`. */
export function useSignInMutation(email: string): UseMutationResult<void, Error, string> {
  const { apiClient, startSession } = useSession();
  return useMutation({
    mutationFn: async (code) => {
      const { token, user } = await apiClient.callEndpoint(createSessionEndpoint, { body: { email, code } });
      const hasCreatorProfile = user?.role === 'creator' && (await checkCreatorProfile(apiClient, token));
      await startSession({ token, user, hasCreatorProfile });
    },
  });
}
