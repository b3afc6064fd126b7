import type { Page } from '@reach/contracts/pagination';
import {
  getRequestEndpoint,
  getRequestSummaryEndpoint,
  listRequestsEndpoint,
  type PaidRequest,
  type RequestListQuery,
} from '@reach/contracts/requests';
import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { getQueryKey } from './hooks';

/** Path prefixes of the endpoints whose results the server derives from requests. */
const DERIVED_PATH_PREFIXES = [
  getRequestSummaryEndpoint.path,
  '/v1/earnings',
  '/v1/invoices',
  '/v1/replies',
  '/v1/requests/:id/receipt',
];

export type RequestFilter = Partial<Omit<RequestListQuery, 'cursor'>>;
type RequestList = Page<PaidRequest> | InfiniteData<Page<PaidRequest>>;

function getRequestKey(requestId: string): QueryKey {
  return getQueryKey(getRequestEndpoint, { params: { id: requestId } });
}

function findListQueries(queryClient: QueryClient): Query[] {
  return queryClient.getQueryCache().findAll({ queryKey: getQueryKey(listRequestsEndpoint) });
}

function findListItem(listQuery: Query, requestId: string): PaidRequest | undefined {
  const list = listQuery.state.data as RequestList | undefined;
  if (list === undefined) return undefined;
  const pages = 'pages' in list ? list.pages : [list];
  return pages.flatMap((page) => page.items).find((item) => item.id === requestId);
}

function mapListItems(list: RequestList, mapItems: (items: PaidRequest[]) => PaidRequest[]): RequestList {
  const mapPage = (page: Page<PaidRequest>): Page<PaidRequest> => ({ ...page, items: mapItems(page.items) });
  return 'pages' in list ? { ...list, pages: list.pages.map(mapPage) } : mapPage(list);
}

function matchesFilter(request: PaidRequest, { status, type, phase }: RequestFilter): boolean {
  const requestPhase = request.status === 'pending' || request.status === 'scheduled' ? 'active' : 'past';
  return (
    (!status || status === request.status) && (!type || type === request.type) && (!phase || phase === requestPhase)
  );
}

function updateList(queryClient: QueryClient, listQuery: Query, request: PaidRequest): void {
  const { queryKey } = listQuery;
  const wasMember = findListItem(listQuery, request.id) !== undefined;
  const isMember = matchesFilter(request, (queryKey[1] as { query: RequestFilter }).query);
  // A response in flight can predate `request`, and would overwrite it.
  const wasFetching = listQuery.state.fetchStatus === 'fetching';

  if (wasFetching) void queryClient.cancelQueries({ queryKey, exact: true });
  if (wasMember) {
    const replacement = isMember ? [request] : [];
    const list = mapListItems(listQuery.state.data as RequestList, (items) =>
      items.flatMap((item) => (item.id === request.id ? replacement : [item])),
    );
    queryClient.setQueryData(queryKey, list);
  }
  if (wasFetching || wasMember !== isMember) void queryClient.invalidateQueries({ queryKey, exact: true });
}

function refetchDerivedQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => DERIVED_PATH_PREFIXES.some((prefix) => String(queryKey[0]).startsWith(prefix)),
  });
}

/** Returns the request from the most recently updated list that contains it. */
export function findListedRequest(queryClient: QueryClient, requestId: string): PaidRequest | undefined {
  return findListQueries(queryClient)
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
  for (const listQuery of findListQueries(queryClient)) updateList(queryClient, listQuery, request);
  refetchDerivedQueries(queryClient);
}

/** Refetches everything that a lost event can have changed. */
export function refetchRequestQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: getQueryKey(listRequestsEndpoint) });
  void queryClient.invalidateQueries({ queryKey: getQueryKey(getRequestEndpoint) });
  refetchDerivedQueries(queryClient);
}
