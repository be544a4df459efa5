import { useCallback } from 'react';
import { create } from 'zustand';

import { useServices } from '@/contexts/services-context';
import { showWriteFailure } from '@/data/query/query-client';
import { getStoredValues, saveStoredValues } from '@/data/settings/settings-queries';
import type { SqlExecutor } from '@/lib/database/database';
import { getVerseId } from '@/lib/scripture/verse-id';

import { defaultReadingState, readingStateSchema } from './reading-state';
import type { ReadingState } from './reading-state';

export const useReadingState = create<ReadingState>(() => defaultReadingState);

/** Increments whenever `loadReadingState` changes the position, as it can after an import. */
export const usePositionVersion = create<number>(() => 0);

export async function loadReadingState(database: SqlExecutor): Promise<void> {
  const storedState = readingStateSchema.partial().parse(await getStoredValues(database));
  const state = { ...defaultReadingState, ...storedState };
  const previousVerseId = getVerseId(useReadingState.getState().lastPosition);

  useReadingState.setState(state);
  if (getVerseId(state.lastPosition) !== previousVerseId) {
    usePositionVersion.setState((version) => version + 1);
  }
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
