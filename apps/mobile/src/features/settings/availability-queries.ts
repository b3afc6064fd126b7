import { getAvailabilityEndpoint, replaceAvailabilityEndpoint, type Availability } from '@reach/contracts/availability';
import type { UseMutationResult } from '@tanstack/react-query';

import { getQueryKey, useApiClient, useApiQuery, type ApiQuery } from '../../api/hooks';
import { useOptimisticMutation } from './use-optimistic-mutation';

export type AvailabilityQuery = ApiQuery<typeof getAvailabilityEndpoint>;

export function useAvailabilityQuery(): AvailabilityQuery {
  return useApiQuery(getAvailabilityEndpoint, {});
}

export function useReplaceAvailabilityMutation(): UseMutationResult<Availability, Error, Availability> {
  const apiClient = useApiClient();
  return useOptimisticMutation(getQueryKey(getAvailabilityEndpoint), (body: Availability) =>
    apiClient.callEndpoint(replaceAvailabilityEndpoint, { body }),
  );
}

/** Returns true once the weekly hours have loaded and are empty. */
export function useHasNoHours(): boolean {
  return useAvailabilityQuery().data?.ranges.length === 0;
}
