import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import type { Favorite } from '@/data/annotations/annotation';
import { saveFavorite } from '@/data/annotations/favorite-queries';
import { createRecordsKey, useRecordsMutation, useRecordsQuery } from '@/data/query/record-hooks';
import { useToday } from '@/hooks/use-today';

import { countDueCards, getAllCards, getReviewState } from './memory-queries';
import type { MemoryCard, ReviewState } from './memory-queries';

export function useDueCardCount(): UseQueryResult<number> {
  const today = useToday();
  return useRecordsQuery(createRecordsKey(['favorites'], 'dueCount', today), (database) =>
    countDueCards(database, today)
  );
}

export function useReviewState(): UseQueryResult<ReviewState> {
  const services = useServices();
  const { script } = useLocale();
  const today = useToday();
  return useRecordsQuery(createRecordsKey(['favorites'], 'review', script, today), () =>
    getReviewState(services, script, today)
  );
}

export function useAllCards(): UseQueryResult<MemoryCard[]> {
  const services = useServices();
  const { script } = useLocale();
  return useRecordsQuery(createRecordsKey(['favorites'], 'cards', script), () =>
    getAllCards(services, script)
  );
}

export function useSaveFavorite(): UseMutationResult<void, Error, Favorite> {
  return useRecordsMutation(['favorites'], saveFavorite);
}
