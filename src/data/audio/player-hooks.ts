import { createContext, use, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { ChapterReference } from '@/lib/scripture/reference';

import type { PlayerController } from './player-controller';
import { isAdjacentChapter, isCurrentChapter, isPlaybackActive } from './player-rules';
import type { PlayerState } from './player-state';

export const PlayerContext = createContext<PlayerController | null>(null);

export function usePlayer(): PlayerController {
  const player = use(PlayerContext);
  if (!player) throw new Error('usePlayer requires a PlayerContext provider');
  return player;
}

/** The position changes twice a second, so select only the fields that a component shows. */
export function usePlayerState<Value>(selectValue: (state: PlayerState) => Value): Value {
  return useStore(usePlayer().store, selectValue);
}

export function useIsChapterPlaying(reference: ChapterReference): boolean {
  return usePlayerState((state) => isPlaybackActive(state) && isCurrentChapter(state, reference));
}

/** Calls `listener` when playback moves on to the next chapter or back to the previous one. */
export function usePlayerChapterChange(
  listener: (chapter: ChapterReference, previousChapter: ChapterReference) => void
): void {
  const { store } = usePlayer();
  const handleChange = useEffectEvent(listener);

  useEffect(
    () =>
      store.subscribe(({ chapter }, previousState) => {
        if (chapter && previousState.chapter && isAdjacentChapter(previousState, chapter)) {
          handleChange(chapter, previousState.chapter);
        }
      }),
    [store]
  );
}
