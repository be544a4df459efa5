import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { createRecordsKey, useRecordsMutation, useRecordsQuery } from '@/data/query/record-hooks';
import { useUndoableMutation } from '@/data/query/use-undoable-mutation';
import type { UndoableMutation } from '@/data/query/use-undoable-mutation';
import { i18n } from '@/i18n/i18n';

import type { PrayerItem, PrayerProgress } from './prayer-item';
import {
  countActivePrayers,
  deletePrayer,
  getPrayers,
  savePrayer,
  savePrayerProgress,
} from './prayer-queries';

export function usePrayers(): UseQueryResult<PrayerItem[]> {
  return useRecordsQuery(createRecordsKey(['prayers'], 'all'), getPrayers);
}

export function useActivePrayerCount(): UseQueryResult<number> {
  return useRecordsQuery(createRecordsKey(['prayers'], 'activeCount'), countActivePrayers);
}

export function useSavePrayerProgress(): UseMutationResult<void, Error, PrayerProgress> {
  return useRecordsMutation(['prayers'], savePrayerProgress);
}

/** Deletes an item and shows a toast whose Undo stores the item as it was passed. */
export function useDeletePrayer(): UndoableMutation<PrayerItem> {
  return useUndoableMutation(['prayers'], async (transaction, prayer) => {
    await deletePrayer(transaction, prayer.id);
    return {
      message: i18n.t('prayers:deleted'),
      undoWrite: (undoTransaction) => savePrayer(undoTransaction, prayer),
    };
  });
}
