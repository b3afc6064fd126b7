import { QueryClient } from '@tanstack/react-query';

import { hasErrorCode, NetworkError } from './errors';

const MAX_RETRY_COUNT = 2;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTransient = error instanceof NetworkError || hasErrorCode(error, 'service_unavailable');
  return isTransient && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: shouldRetryQuery },
      // An offline write fails immediately. By default it would be queued and sent later without the user's knowledge.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
