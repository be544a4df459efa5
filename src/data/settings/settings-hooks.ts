import { useSuspenseQuery } from '@tanstack/react-query';
import type { QueryKey, UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import { createRecordsKey, useRecordsMutation } from '@/data/query/record-hooks';
import type { SqlExecutor } from '@/lib/database/database';

import { parseSettings } from './settings';
import type { Settings } from './settings';
import { getStoredValues, saveStoredValues } from './settings-queries';

export function createSettingsQuery(database: SqlExecutor): {
  queryKey: QueryKey;
  queryFn: () => Promise<Settings>;
} {
  return {
    queryKey: createRecordsKey(['settings']),
    queryFn: async () => parseSettings(await getStoredValues(database)),
  };
}

/** Start-up fetches the settings, so this hook does not suspend. */
export function useSettings(): Settings {
  const { recordsDatabase } = useServices();
  return useSuspenseQuery(createSettingsQuery(recordsDatabase)).data;
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  return useRecordsMutation<Partial<Settings>>(['settings'], saveStoredValues);
}
