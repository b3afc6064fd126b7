import { getEarningsEndpoint, getEarningsReportEndpoint, listInvoicesEndpoint } from '@reach/contracts/earnings';
import type { Endpoint } from '@reach/contracts/endpoint';
import type { Page } from '@reach/contracts/pagination';
import { listSentRepliesEndpoint } from '@reach/contracts/replies';
import {
  getRequestEndpoint,
  getRequestSummaryEndpoint,
  listRequestsEndpoint,
  type PaidRequest,
  type RequestListQuery,
} from '@reach/contracts/requests';
import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { getQueryKey } from './hooks';

/** The endpoints whose results the server derives from requests. */
const DERIVED_ENDPOINTS = [
  getRequestSummaryEndpoint,
  getEarningsEndpoint,
  getEarningsReportEndpoint,
  listInvoicesEndpoint,
  listSentRepliesEndpoint,
];

export type RequestFilter = Partial<Omit<RequestListQuery, 'cursor'>>;
type RequestList = InfiniteData<Page<PaidRequest>>;

function getRequestKey(requestId: string): QueryKey {
  return getQueryKey(getRequestEndpoint, { params: { id: requestId } });
}

function findQueries(queryClient: QueryClient, endpoint: Endpoint): Query[] {
  return queryClient.getQueryCache().findAll({ queryKey: getQueryKey(endpoint) });
}

function findListItem(listQuery: Query, requestId: string): PaidRequest | undefined {
  const list = listQuery.state.data as RequestList | undefined;
  return list?.pages.flatMap((page) => page.items).find((item) => item.id === requestId);
}

function mapListItems(list: RequestList, mapItems: (items: PaidRequest[]) => PaidRequest[]): RequestList {
  return { ...list, pages: list.pages.map((page) => ({ ...page, items: mapItems(page.items) })) };
}

function matchesFilter(request: PaidRequest, { status, type, phase }: RequestFilter): boolean {
  const requestPhase = request.status === 'pending' || request.status === 'scheduled' ? 'active' : 'past';
  return (
    (!status || status === request.status) && (!type || type === request.type) && (!phase || phase === requestPhase)
  );
}

/** Marks `query` as stale and, if a screen shows it, starts a fetch that is newer than this call. */
async function refetchQuery(queryClient: QueryClient, query: Query): Promise<void> {
  // Invalidation restarts a refetch, but joins a first fetch, whose response can predate the change.
  if (query.state.data === undefined && query.state.fetchStatus === 'fetching') await query.promise?.catch(() => null);
  await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
}

function refetchEndpoints(queryClient: QueryClient, endpoints: Endpoint[]): void {
  const queries = endpoints.flatMap((endpoint) => findQueries(queryClient, endpoint));
  for (const query of queries) void refetchQuery(queryClient, query);
}

function updateList(queryClient: QueryClient, listQuery: Query, request: PaidRequest): void {
  const { queryKey } = listQuery;
  const wasMember = findListItem(listQuery, request.id) !== undefined;
  const isMember = matchesFilter(request, (queryKey[1] as { query: RequestFilter }).query);
  // A response in flight can predate `request`, and would overwrite it.
  const wasFetching = listQuery.state.fetchStatus === 'fetching';

  if (wasMember) {
    const replacement = isMember ? [request] : [];
    const list = mapListItems(listQuery.state.data as RequestList, (items) =>
      items.flatMap((item) => (item.id === request.id ? replacement : [item])),
    );
    queryClient.setQueryData(queryKey, list);
  }
  if (wasFetching || wasMember !== isMember) void refetchQuery(queryClient, listQuery);
}

/** Returns the request from the most recently updated list that contains it. */
export function findListedRequest(queryClient: QueryClient, requestId: string): PaidRequest | undefined {
  return findQueries(queryClient, listRequestsEndpoint)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((listQuery) => findListItem(listQuery, requestId))
    .find((request) => request !== undefined);
}

/** Writes `request` to its own query and to every cached list. Refetches a list only if its membership changes. */
export function storeRequest(queryClient: QueryClient, request: PaidRequest): void {
  const queryKey = getRequestKey(request.id);
  const cachedRequest = queryClient.getQueryData<PaidRequest>(queryKey);
  // A mutation's response can arrive after the event for a later status.
  if (cachedRequest && cachedRequest.statusHistory.length > request.statusHistory.length) return;

  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, request);
  for (const listQuery of findQueries(queryClient, listRequestsEndpoint)) updateList(queryClient, listQuery, request);
  refetchEndpoints(queryClient, DERIVED_ENDPOINTS);
}

/** Refetches everything that a lost event can have changed. */
export function refetchRequestQueries(queryClient: QueryClient): void {
  refetchEndpoints(queryClient, [listRequestsEndpoint, getRequestEndpoint, ...DERIVED_ENDPOINTS]);
}
