import type { FetchStatus } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** The members of a `useInfiniteQuery` result that paging reads. */
export interface NextPageState {
  data: unknown;
  fetchStatus: FetchStatus;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

/**
 * Returns a function that requests the page after the current `query.data`.
 * The request waits until `query` is idle, because `fetchNextPage` cancels a refetch in progress.
 */
export function useNextPage(query: NextPageState): () => void {
  const { data, fetchStatus, hasNextPage, isFetchNextPageError, fetchNextPage } = query;
  const [dataAtRequest, setDataAtRequest] = useState<unknown>();
  const canFetch = hasNextPage && fetchStatus === 'idle' && !isFetchNextPageError;

  useEffect(() => {
    if (canFetch && data === dataAtRequest) void fetchNextPage();
  }, [canFetch, data, dataAtRequest, fetchNextPage]);

  return () => setDataAtRequest(data);
}
