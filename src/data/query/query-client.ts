import { MutationCache, QueryClient } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import { showToast } from '@/lib/toast';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Replaces the default toast text. Null means that the screen shows the failure itself. */
      errorMessage?: string | null;
    };
  }
}

export function showWriteFailure(): void {
  showToast({ tone: 'error', message: i18n.t('errors.write') });
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Local data changes only through mutations, which invalidate the queries that read it.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(_error, _variables, _result, { meta }) {
        const message = meta?.errorMessage;
        if (message === undefined) showWriteFailure();
        else if (message !== null) showToast({ tone: 'error', message });
      },
    }),
  });
}
