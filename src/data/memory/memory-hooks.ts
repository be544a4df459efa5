import type { UseQueryResult } from '@tanstack/react-query';

import { createRecordsKey, useRecordsQuery } from '@/data/query/record-hooks';
import { useToday } from '@/hooks/use-today';

import { countDueCards } from './memory-queries';

export function useDueCardCount(): UseQueryResult<number> {
  const today = useToday();
  return useRecordsQuery(createRecordsKey(['favorites'], 'dueCount', today), (database) =>
    countDueCards(database, today)
  );
}
