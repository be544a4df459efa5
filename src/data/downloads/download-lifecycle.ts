import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useKeepAwake } from '@/hooks/use-keep-awake';

import { failPendingDownloads } from './download-queue';
import { recoverDownloads } from './download-recovery';
import { useDownloadStore } from './download-store';
import type { DownloadContext } from './download-store';

export function useDownloadContext(): DownloadContext {
  return { ...useServices(), queryClient: useQueryClient() };
}

/** Runs the recovery once per launch, for whichever caller needs the records first. */
export function createRecoveryQuery(context: DownloadContext): {
  queryKey: QueryKey;
  queryFn: () => Promise<null>;
  staleTime: 'static';
  gcTime: number;
} {
  return {
    queryKey: ['downloadRecovery'],
    queryFn: () => recoverDownloads(context).then(() => null),
    staleTime: 'static',
    gcTime: Infinity,
  };
}

export function useDownloadRecovery(): UseQueryResult<null> {
  return useQuery(createRecoveryQuery(useDownloadContext()));
}

/** Recovers the queue at launch, keeps the screen awake while it runs, and stops it on suspension. */
export function useDownloadLifecycle(): void {
  const context = useDownloadContext();
  const isRunning = useDownloadStore(({ controller }) => controller !== null);
  useDownloadRecovery();
  useKeepAwake(isRunning);

  useAppStateChange((status) => {
    if (status === 'background') failPendingDownloads(context, 'interrupted');
  });
}
