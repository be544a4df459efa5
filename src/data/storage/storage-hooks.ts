import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '@/contexts/services-context';
import { useIsEnglishInstalled } from '@/data/english/english-hooks';
import { createRecordsKey } from '@/data/query/record-hooks';
import { useSetting } from '@/data/settings/settings-hooks';
import { useToday } from '@/hooks/use-today';

import { getDatabaseByteCount, isExportOverdue, userRecordTables } from './storage-queries';

export function useIsExportOverdue(): boolean {
  const { recordsDatabase } = useServices();
  const lastExportedAt = useSetting('lastExportedAt');
  const today = useToday();
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: createRecordsKey(userRecordTables, 'isExportOverdue', lastExportedAt, today),
    queryFn: () => isExportOverdue(recordsDatabase, lastExportedAt, today),
    // Almost every write invalidates this query, so a hidden tab waits for focus.
    enabled: isFocused,
  });
  return query.data ?? false;
}

/** Measures both databases on each mount and when the English text is installed or deleted. */
export function useDatabaseByteCounts(): UseQueryResult<{ records: number; scripture: number }> {
  const { recordsDatabase, scriptureDatabase } = useServices();
  const isEnglishInstalled = useIsEnglishInstalled();
  return useQuery({
    queryKey: ['databaseByteCounts', isEnglishInstalled],
    queryFn: async () => ({
      records: await getDatabaseByteCount(recordsDatabase),
      scripture: await getDatabaseByteCount(scriptureDatabase),
    }),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}
