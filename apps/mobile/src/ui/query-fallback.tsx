import { ApiError } from '@reach/contracts/errors';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { Stack } from './stack';

/** The members of a TanStack Query result that the fallback reads. */
export interface QueryState {
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryState;
  skeleton: ReactNode;
}

/** Renders the offline, error or loading state of a query that has no data. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title="No connection"
        message="This will load as soon as you're back online."
      />
    );
  }
  if (query.error) {
    // Only an `ApiError` has a message that is written for users.
    const message = query.error instanceof ApiError ? query.error.message : undefined;
    return <ErrorState message={message} onRetry={() => void query.refetch()} />;
  }
  return (
    <Stack accessible role="progressbar" aria-label="Loading" aria-busy gap={14}>
      {skeleton}
    </Stack>
  );
}
