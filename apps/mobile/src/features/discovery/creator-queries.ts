import type { Category, CreatorSummary } from '@reach/contracts/creators';
import { getCreatorProfileEndpoint, searchCreatorsEndpoint, type CreatorProfile } from '@reach/contracts/discovery';
import type { Page } from '@reach/contracts/pagination';
import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import { useIsOffline } from '../../api/connection';
import { getQueryKey, useApiPagedQuery, useApiQuery, type ApiPagedQuery, type ApiQuery } from '../../api/hooks';

export interface CreatorFilter {
  searchText: string;
  category: Category | undefined;
}

export function useCreatorSearchQuery({
  searchText,
  category,
}: CreatorFilter): ApiPagedQuery<typeof searchCreatorsEndpoint> {
  const isOffline = useIsOffline();
  return useApiPagedQuery(
    searchCreatorsEndpoint,
    { query: { query: searchText || undefined, category } },
    // Offline, the previous results would stay on screen as if they matched the new filter.
    { keepsPreviousData: !isOffline, isPersisted: searchText === '' },
  );
}

function buildPlaceholderProfile(queryClient: QueryClient, handle: string): CreatorProfile | undefined {
  const summary = queryClient
    .getQueriesData<InfiniteData<Page<CreatorSummary>>>({
      queryKey: getQueryKey(searchCreatorsEndpoint),
      type: 'active',
    })
    .flatMap(([, results]) => results?.pages ?? [])
    .flatMap((page) => page.items)
    .find((creator) => creator.handle === handle);
  return summary && { ...summary, isInboxFull: false, nextSlots: [] };
}

/** Starts with placeholder data from Discover's results, in which `isInboxFull` and `nextSlots` are not yet known. */
export function useCreatorProfileQuery(handle: string): ApiQuery<typeof getCreatorProfileEndpoint> {
  const queryClient = useQueryClient();
  return useApiQuery(
    getCreatorProfileEndpoint,
    { params: { handle } },
    { placeholderData: () => buildPlaceholderProfile(queryClient, handle) },
  );
}
