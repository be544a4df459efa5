import { useQuery } from '@tanstack/react-query';
import type { QueryKey, UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import { createRecordsKey, useRecordsMutation } from '@/data/query/record-hooks';
import { useUndoableMutation } from '@/data/query/use-undoable-mutation';
import type { UndoableMutation } from '@/data/query/use-undoable-mutation';
import { i18n } from '@/i18n/i18n';
import type { SqlExecutor } from '@/lib/database/database';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';
import { expandToMergedVerses } from '@/lib/scripture/reference';
import type { ChapterReference, VerseRange } from '@/lib/scripture/reference';

import type { HighlightColor } from './annotation';
import { annotationTables, getChapterAnnotations } from './annotation-queries';
import type { ChapterAnnotations } from './chapter-annotations';
import { deleteFavorite, saveFavorite } from './favorite-queries';
import { clearHighlights, saveHighlight } from './highlight-queries';

interface HighlightChange {
  range: VerseRange;
  /** Null clears the range. */
  color: HighlightColor | null;
}

export function createChapterAnnotationsQuery(
  database: SqlExecutor,
  { book, chapter }: ChapterReference
): { queryKey: QueryKey; queryFn: () => Promise<ChapterAnnotations> } {
  return {
    queryKey: createRecordsKey(annotationTables, 'chapter', book, chapter),
    queryFn: () => getChapterAnnotations(database, { book, chapter }),
  };
}

export function useChapterAnnotations(
  reference: ChapterReference
): UseQueryResult<ChapterAnnotations> {
  const { recordsDatabase } = useServices();
  return useQuery(createChapterAnnotationsQuery(recordsDatabase, reference));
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
export function useToggleFavorite(): UndoableMutation<VerseRange> {
  const { createId } = useServices();
  return useUndoableMutation(['favorites'], async (transaction, selectedRange: VerseRange) => {
    const range = expandToMergedVerses(selectedRange);
    const deletedFavorite = await deleteFavorite(transaction, range);
    if (deletedFavorite) {
      return {
        message: i18n.t('notes:deleted.favorite'),
        undoWrite: (undoTransaction) => saveFavorite(undoTransaction, deletedFavorite),
      };
    }

    await saveFavorite(transaction, {
      id: createId(),
      ...range,
      createdAt: getCurrentTimestamp(),
      memory: true,
      memoryBox: 0,
      nextReview: toCalendarDate(new Date()),
    });
    return null;
  });
}
