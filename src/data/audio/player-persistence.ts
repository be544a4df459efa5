import { shallow } from 'zustand/shallow';
import type { StoreApi } from 'zustand/vanilla';

import { showWriteFailure } from '@/data/query/query-client';
import { getStoredValues, saveStoredValues } from '@/data/settings/settings-queries';
import type { SqlExecutor } from '@/lib/database/database';

import { storedPlayerStateSchema } from './player-state';
import type { PlayerState, StoredPlayerState } from './player-state';

const saveIntervalSeconds = 5;

function selectStoredState(state: PlayerState): StoredPlayerState {
  const { chapter, queue, durationSeconds, rate, mode } = state;
  // Rounding limits the writes during playback to one per saveIntervalSeconds.
  const stepSeconds = state.status === 'playing' ? saveIntervalSeconds : 1;
  const positionSeconds = Math.floor(state.positionSeconds / stepSeconds) * stepSeconds;
  return { chapter, queue, positionSeconds, durationSeconds, rate, mode };
}

export async function restorePlayerState(
  database: SqlExecutor,
  store: StoreApi<PlayerState>
): Promise<void> {
  const { player } = await getStoredValues(database);
  const { data: storedState } = storedPlayerStateSchema.safeParse(player);
  if (storedState) store.setState(storedState);
}

/** Saves every change of `store` until the returned function is called. */
export function persistPlayerState(
  database: SqlExecutor,
  store: StoreApi<PlayerState>
): () => void {
  let hasReportedFailure = false;

  async function saveState(player: StoredPlayerState): Promise<void> {
    try {
      await saveStoredValues(database, { player });
      hasReportedFailure = false;
    } catch {
      if (!hasReportedFailure) showWriteFailure();
      hasReportedFailure = true;
    }
  }

  return store.subscribe((state, previousState) => {
    const storedState = selectStoredState(state);
    if (!shallow(storedState, selectStoredState(previousState))) void saveState(storedState);
  });
}
