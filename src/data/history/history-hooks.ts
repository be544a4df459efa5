import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services-context';
import { createRecordsKey, useRecordsMutation, useRecordsQuery } from '@/data/query/record-hooks';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';
import type { ChapterReference } from '@/lib/scripture/reference';

import type { HistoryItem } from './history-item';
import { addHistoryItem, clearHistory, getHistory } from './history-queries';

export function useHistory(): UseQueryResult<HistoryItem[]> {
  return useRecordsQuery(createRecordsKey(['history']), getHistory);
}

export function useClearHistory(): UseMutationResult<void, Error, void> {
  return useRecordsMutation(['history'], clearHistory);
}

/** Adds the chapter to the history on mount and whenever it changes. */
export function useRecordHistory({ book, chapter }: ChapterReference): void {
  const { createId } = useServices();
  const { mutate: addItem } = useRecordsMutation(['history'], addHistoryItem);

  useEffect(
    () => addItem({ id: createId(), book, chapter, openedAt: getCurrentTimestamp() }),
    [addItem, createId, book, chapter]
  );
}
