import {
  updateCreatorProfileEndpoint,
  getOwnCreatorProfileEndpoint,
  type CreatorProfileChanges,
  type OwnCreatorProfile,
} from '@reach/contracts/creators';
import type { UseMutationResult } from '@tanstack/react-query';

import { getQueryKey, useApiClient } from '../../api/hooks';
import { useOptimisticMutation } from './use-optimistic-mutation';

/** Changes the Creator's own profile. `useOwnProfileQuery` shows the change before the server confirms it. */
export function useUpdateProfileMutation(): UseMutationResult<OwnCreatorProfile, Error, CreatorProfileChanges> {
  const apiClient = useApiClient();
  return useOptimisticMutation(getQueryKey(getOwnCreatorProfileEndpoint), (body: CreatorProfileChanges) =>
    apiClient.callEndpoint(updateCreatorProfileEndpoint, { body }),
  );
}
