import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useUndoableMutation } from '@/data/annotations/use-undoable-mutation';
import type { UndoableMutation } from '@/data/annotations/use-undoable-mutation';
import { useAutosave } from '@/data/autosave/use-autosave';
import type { Autosave } from '@/data/autosave/use-autosave';
import { createRecordsKey, useRecordsMutation, useRecordsQuery } from '@/data/query/record-hooks';
import { i18n } from '@/i18n/i18n';

import type { PrayerItem, PrayerProgress, PrayerText } from './prayer-item';
import {
  countActivePrayers,
  deletePrayer,
  getPrayers,
  savePrayer,
  savePrayerProgress,
  savePrayerText,
} from './prayer-queries';

export function usePrayers(): UseQueryResult<PrayerItem[]> {
  return useRecordsQuery(createRecordsKey(['prayers'], 'all'), getPrayers);
}

export function useActivePrayerCount(): UseQueryResult<number> {
  return useRecordsQuery(createRecordsKey(['prayers'], 'activeCount'), countActivePrayers);
}

export function usePrayerAutosave(prayer: PrayerItem, field: keyof PrayerText): Autosave {
  return useAutosave({
    table: 'prayers',
    fieldKey: `${prayer.id} ${field}`,
    storedText: prayer[field],
    writeText: (transaction, text) => savePrayerText(transaction, prayer, { [field]: text }),
  });
}

export function useSavePrayerProgress(): UseMutationResult<void, Error, PrayerProgress> {
  return useRecordsMutation(['prayers'], savePrayerProgress);
}

/** Deletes an item by id and shows a toast with Undo. */
export function useDeletePrayer(): UndoableMutation<string> {
  return useUndoableMutation(['prayers'], async (transaction, id) => {
    const prayer = await deletePrayer(transaction, id);
    if (!prayer) return null;
    return {
      message: i18n.t('prayer:deleted'),
      undoWrite: (undoTransaction) => savePrayer(undoTransaction, prayer),
    };
  });
}
