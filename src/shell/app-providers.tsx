import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/contexts/services-context';
import { createQueryClient } from '@/data/query/query-client';
import type { Services } from '@/services/services';

import { FailureScreen } from './failure-screen';
import { LocaleProvider } from './locale-provider';
import { startApp } from './start-app';
import { ThemeProvider } from './theme-provider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` after start-up succeeds. Until it settles, the splash screen is visible. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const startup = useQuery(
    { queryKey: ['startup'], queryFn: () => startApp(services, queryClient), staleTime: 'static' },
    queryClient
  );

  useEffect(() => {
    if (startup.isFetched) SplashScreen.hide();
  }, [startup.isFetched]);

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider system={services.system}>
        {startup.isError && <FailureScreen kind="startup" onRetry={() => void startup.refetch()} />}
        {startup.isSuccess && (
          <ServicesContext value={startup.data}>
            <LocaleProvider>{children}</LocaleProvider>
          </ServicesContext>
        )}
      </ThemeProvider>
    </QueryClientProvider>
  );
}
