import type { ReactNode } from 'react';

import { ErrorState } from './error-state';
import { StackHeader } from './header';
import { Screen } from './screen';

interface PendingScreenProps {
  title: string;
  query: { isError: boolean; refetch: () => Promise<unknown> };
}

/** Shown until `query` has read the record of a screen, with Retry if the read fails. */
export function PendingScreen({ title, query }: PendingScreenProps): ReactNode {
  return (
    <Screen>
      <StackHeader title={title} />
      {query.isError && <ErrorState kind="read" onRetry={() => void query.refetch()} />}
    </Screen>
  );
}
