import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import { useIsEnglishInstalled } from '@/data/english/english-hooks';
import { createRecordsKey, useRecordsQuery } from '@/data/query/record-hooks';
import { useSettings } from '@/data/settings/settings-hooks';
import { useToday } from '@/hooks/use-today';

import { getDatabaseByteCount, isExportOverdue, userRecordTables } from './storage-queries';

export function useIsExportOverdue(): boolean {
  const { lastExportedAt } = useSettings();
  const today = useToday();
  const query = useRecordsQuery(
    createRecordsKey(userRecordTables, 'isExportOverdue', lastExportedAt, today),
    (database) => isExportOverdue(database, lastExportedAt, today)
  );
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
