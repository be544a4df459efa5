import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { formatByteCount } from '@/lib/format-byte-count';
import { showToast } from '@/lib/toast';

import { allAudioTargets } from './download';
import type { DownloadTarget } from './download';
import { createRecoveryQuery, useDownloadContext } from './download-lifecycle';
import { enqueueDownloads } from './download-queue';
import type { EnqueueResult } from './download-queue';
import { findDownloads, removeDownloads, useDownloadStore } from './download-store';
import { summarizeDownloads } from './download-summary';
import type { DownloadSummary } from './download-summary';

interface DownloadActions {
  startDownloads: () => void;
  /** Queues only the failed targets. */
  retryDownloads: () => void;
  /** Removes the pending and the failed targets, and keeps those that are done. */
  cancelDownloads: () => void;
}

export function useDownloadSummary(targets: readonly DownloadTarget[]): DownloadSummary {
  return useDownloadStore(
    useShallow((store) => summarizeDownloads(findDownloads(targets, store), targets.length))
  );
}

/** Returns the size of the downloaded audio. */
export function useDownloadedBytes(): number {
  return useDownloadStore(
    (store) =>
      summarizeDownloads(findDownloads(allAudioTargets, store), allAudioTargets.length).bytes
  );
}

/** Returns the books that have a chapter in any state. */
export function useRequestedBooks(): Set<number> {
  return useDownloadStore(
    useShallow(
      ({ downloads }) => new Set([...downloads.values()].flatMap(({ book }) => book ?? []))
    )
  );
}

function useEnqueueDownloads(): UseMutationResult<EnqueueResult, Error, readonly DownloadTarget[]> {
  const { t } = useTranslation('downloads');
  const context = useDownloadContext();
  return useMutation({
    async mutationFn(targets) {
      await context.queryClient.fetchQuery(createRecoveryQuery(context));
      return enqueueDownloads(context, targets);
    },
    onSuccess(result) {
      if (result.kind === 'queued') return;
      const message =
        result.kind === 'offline'
          ? t('offline')
          : t('insufficientSpace', {
              required: formatByteCount(result.requiredBytes),
              free: formatByteCount(result.freeBytes),
            });
      showToast({ tone: 'error', message });
    },
  });
}

/** A refusal for lack of network or space shows a toast. */
export function useDownloadActions(targets: readonly DownloadTarget[]): DownloadActions {
  const { recordsDatabase } = useDownloadContext();
  const { mutate: enqueueTargets } = useEnqueueDownloads();
  return {
    startDownloads: () => enqueueTargets(targets),
    retryDownloads: () =>
      enqueueTargets(findDownloads(targets).filter(({ state }) => state === 'failed')),
    cancelDownloads() {
      const unfinished = findDownloads(targets).filter(({ state }) => state !== 'done');
      removeDownloads(recordsDatabase, unfinished);
    },
  };
}
