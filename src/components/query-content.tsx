import type { ReactNode } from 'react';

import { ErrorState } from './error-state';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => Promise<unknown> };
  children: (data: Data) => ReactNode;
}

/** Renders a local read: nothing while it is pending, and an error with Retry if it fails. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.isError && <ErrorState kind="read" onRetry={() => void query.refetch()} />;
}
