import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services-context';
import { createRecordsKey, useRecordsMutation, useRecordsQuery } from '@/data/query/record-hooks';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';
import { expandToMergedVerses } from '@/lib/scripture/reference';
import type { ChapterReference, VerseRange } from '@/lib/scripture/reference';
import { showToast } from '@/lib/toast';

import type { Favorite, HighlightColor } from './annotation';
import { annotationTables, getChapterAnnotations } from './annotation-queries';
import type { ChapterAnnotations } from './chapter-annotations';
import { deleteFavorite, saveFavorite } from './favorite-queries';
import { clearHighlights, saveHighlight } from './highlight-queries';

interface HighlightChange {
  range: VerseRange;
  /** Null clears the range. */
  color: HighlightColor | null;
}

export function useChapterAnnotations({
  book,
  chapter,
}: ChapterReference): UseQueryResult<ChapterAnnotations> {
  return useRecordsQuery(createRecordsKey(annotationTables, 'chapter', book, chapter), (database) =>
    getChapterAnnotations(database, { book, chapter })
  );
}

export function useSetHighlight(): UseMutationResult<void, Error, HighlightChange> {
  const { createId } = useServices();
  return useRecordsMutation(['highlights'], (transaction, change: HighlightChange) => {
    const { color } = change;
    const range = expandToMergedVerses(change.range);
    if (color === null) return clearHighlights(transaction, range, createId);

    const highlight = { id: createId(), ...range, color, updatedAt: getCurrentTimestamp() };
    return saveHighlight(transaction, highlight, createId);
  });
}

/** Removing a favourite discards its memory progress, so a toast offers Undo. */
export function useToggleFavorite(): UseMutationResult<Favorite | null, Error, VerseRange> {
  const { t } = useTranslation(['notes', 'common']);
  const { createId } = useServices();
  const { mutate: restoreFavorite } = useRecordsMutation(['favorites'], saveFavorite);

  return useRecordsMutation(
    ['favorites'],
    async (transaction, selectedRange: VerseRange) => {
      const range = expandToMergedVerses(selectedRange);
      const deletedFavorite = await deleteFavorite(transaction, range);
      if (deletedFavorite) return deletedFavorite;

      await saveFavorite(transaction, {
        id: createId(),
        ...range,
        createdAt: getCurrentTimestamp(),
        memory: true,
        memoryBox: 0,
        nextReview: toCalendarDate(new Date()),
      });
      return null;
    },
    {
      onSuccess(deletedFavorite) {
        if (!deletedFavorite) return;
        showToast({
          message: t('deleted.favorite'),
          action: {
            label: t('common:actions.undo'),
            onPress: () => restoreFavorite(deletedFavorite),
          },
        });
      },
    }
  );
}
