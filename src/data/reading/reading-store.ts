import { useCallback } from 'react';
import { create } from 'zustand';

import { useServices } from '@/contexts/services-context';
import { showWriteFailure } from '@/data/query/query-client';
import { getStoredValues, saveStoredValues } from '@/data/settings/stored-values';
import type { SqlExecutor } from '@/lib/database/database';
import type { VerseReference } from '@/lib/scripture/reference';

import { defaultReadingState, readingStateSchema } from './reading-state';
import type { ReadingState } from './reading-state';

export const useReadingState = create<ReadingState>(() => defaultReadingState);

export async function loadReadingState(database: SqlExecutor): Promise<void> {
  const storedState = readingStateSchema.partial().parse(await getStoredValues(database));
  useReadingState.setState({ ...defaultReadingState, ...storedState });
}

/** Returns null until the reader has been opened once. */
export function getSavedPosition(): VerseReference | null {
  const { lastPosition } = useReadingState.getState();
  return lastPosition === defaultReadingState.lastPosition ? null : lastPosition;
}

/** Returns a function that applies `changes` synchronously and then persists them. */
export function useUpdateReadingState(): (changes: Partial<ReadingState>) => void {
  const { recordsDatabase } = useServices();
  return useCallback(
    (changes) => {
      useReadingState.setState(changes);
      saveStoredValues(recordsDatabase, changes).catch(showWriteFailure);
    },
    [recordsDatabase]
  );
}
