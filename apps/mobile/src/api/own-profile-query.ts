import { getOwnCreatorProfileEndpoint, type OwnCreatorProfile } from '@reach/contracts/creators';
import type { QueryClient } from '@tanstack/react-query';

import { getQueryKey, useApiQuery, type ApiQuery } from './hooks';
import { useCurrentUser } from './session';

const OWN_PROFILE_KEY = getQueryKey(getOwnCreatorProfileEndpoint);

/** Has no data for a Seeker. */
export function useOwnProfileQuery(): ApiQuery<typeof getOwnCreatorProfileEndpoint> {
  return useApiQuery(getOwnCreatorProfileEndpoint, {}, { enabled: useCurrentUser().role === 'creator' });
}

export function storeOwnProfile(queryClient: QueryClient, profile: OwnCreatorProfile): void {
  queryClient.setQueryData(OWN_PROFILE_KEY, profile);
}

export function refetchOwnProfile(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: OWN_PROFILE_KEY });
}
