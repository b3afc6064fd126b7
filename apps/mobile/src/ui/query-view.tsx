import type { ReactNode } from 'react';
import { QueryFallback, type QueryState } from './query-fallback';

interface QueryViewProps<Data> {
  query: QueryState & { data: Data | undefined };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` whenever `query` has data, including cached data after a failed refetch. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return children(query.data);
}
