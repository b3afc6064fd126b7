import { getRequestEndpoint, getRequestSummaryEndpoint, listRequestsEndpoint } from '@reach/contracts/requests';
import { useQueryClient } from '@tanstack/react-query';

import { useApiPagedQuery, useApiQuery, type ApiPagedQuery, type ApiQuery } from './hooks';
import { findListedRequest, type RequestFilter } from './request-cache';

export function useRequestListQuery(filter: RequestFilter): ApiPagedQuery<typeof listRequestsEndpoint> {
  return useApiPagedQuery(listRequestsEndpoint, { query: filter });
}

/** Has data on the first render, also offline, when a cached list contains the request. */
export function useRequestQuery(requestId: string): ApiQuery<typeof getRequestEndpoint> {
  const queryClient = useQueryClient();
  return useApiQuery(
    getRequestEndpoint,
    { params: { id: requestId } },
    { initialData: () => findListedRequest(queryClient, requestId), initialDataUpdatedAt: 0, isPersisted: false },
  );
}

export function useRequestSummaryQuery(): ApiQuery<typeof getRequestSummaryEndpoint> {
  return useApiQuery(getRequestSummaryEndpoint, {});
}
