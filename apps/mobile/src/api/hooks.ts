import { MINUTE_MS } from '@reach/contracts/durations';
import type { Endpoint, EndpointResponse } from '@reach/contracts/endpoint';
import type { Page } from '@reach/contracts/pagination';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';

import type { ApiClient, EndpointInput } from './api-client';
import { useSession } from './session';

const UNPERSISTED_GC_TIME_MS = MINUTE_MS;

type PagedEndpoint = Endpoint & { response: z.ZodType<Page<unknown>> };

interface PersistenceOptions {
  /** Whether the result stays readable after a restart. Defaults to true for a GET endpoint. */
  isPersisted?: boolean;
}

interface PagedQueryOptions extends PersistenceOptions {
  /** Shows the previous input's pages while the next input loads. */
  keepsPreviousData?: boolean;
}

type ApiQueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'> & PersistenceOptions;

export type ApiQuery<E extends Endpoint> = UseQueryResult<EndpointResponse<E>>;
export type ApiPagedQuery<E extends Endpoint> = UseInfiniteQueryResult<InfiniteData<EndpointResponse<E>>>;
export type ApiMutation<E extends Endpoint> = UseMutationResult<EndpointResponse<E>, Error, EndpointInput<E>>;

export function useApiClient(): ApiClient {
  return useSession().apiClient;
}

/** Returns the key of `useApiQuery(endpoint, input)`. As a filter without `input`, it matches every query of `endpoint`. */
export function getQueryKey<E extends Endpoint>(endpoint: E, input?: EndpointInput<E>): QueryKey {
  return [endpoint.path, input ?? {}];
}

function getCacheOptions(isPersisted: boolean): { gcTime: number; meta: { isPersisted: boolean } } {
  return { gcTime: isPersisted ? Infinity : UNPERSISTED_GC_TIME_MS, meta: { isPersisted } };
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { isPersisted = endpoint.method === 'GET', ...options }: ApiQueryOptions<EndpointResponse<E>> = {},
): ApiQuery<E> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: getQueryKey(endpoint, input),
    queryFn: ({ signal }) => apiClient.callEndpoint(endpoint, input, { signal }),
    ...getCacheOptions(isPersisted),
    ...options,
  });
}

export function useApiPagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: EndpointInput<E> & { query: object },
  { isPersisted = true, keepsPreviousData }: PagedQueryOptions = {},
): ApiPagedQuery<E> {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: [...getQueryKey<E>(endpoint, input), 'pages'],
    queryFn: ({ pageParam, signal }) =>
      apiClient.callEndpoint<E>(endpoint, { ...input, query: { ...input.query, cursor: pageParam } }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => (lastPage as Page<unknown>).nextCursor,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...getCacheOptions(isPersisted),
  });
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  options?: Omit<UseMutationOptions<EndpointResponse<E>, Error, EndpointInput<E>>, 'mutationFn'>,
): ApiMutation<E> {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: (input) => apiClient.callEndpoint(endpoint, input), ...options });
}
