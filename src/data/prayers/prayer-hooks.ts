import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useAutosave } from '@/data/autosave/use-autosave';
import type { Autosave } from '@/data/autosave/use-autosave';
import { createRecordsKey, useRecordsMutation, useRecordsQuery } from '@/data/query/record-hooks';
import { i18n } from '@/i18n/i18n';
import { showToast } from '@/lib/toast';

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
export function useDeletePrayer(): UseMutationResult<PrayerItem | null, Error, string> {
  const { mutate: restorePrayer } = useRecordsMutation(['prayers'], savePrayer);
  return useRecordsMutation(['prayers'], deletePrayer, {
    onSuccess(deletedPrayer) {
      if (!deletedPrayer) return;
      showToast({
        message: i18n.t('prayer:deleted'),
        action: { label: i18n.t('actions.undo'), onPress: () => restorePrayer(deletedPrayer) },
      });
    },
  });
}
