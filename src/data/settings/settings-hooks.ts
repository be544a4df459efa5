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

/** Like `useSettings`, but a change of another setting does not render the caller. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const { recordsDatabase } = useServices();
  return useSuspenseQuery({
    ...createSettingsQuery(recordsDatabase),
    select: (settings) => settings[name],
  }).data;
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Settings>> {
  return useRecordsMutation<Partial<Settings>>(['settings'], saveStoredValues);
}
