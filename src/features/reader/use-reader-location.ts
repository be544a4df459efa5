import { useState } from 'react';

import { getSavedPosition, useReadingState } from '@/data/reading/reading-store';
import type { VerseReference } from '@/lib/scripture/reference';
import { getVerseId } from '@/lib/scripture/verse-id';

import { createReaderTarget } from './reader-target';
import type { ReaderLink, ReaderTarget } from './reader-target';

export interface ReaderLocation extends ReaderTarget {
  /** Changes with every move, including a move within the chapter. */
  key: number;
  /** The reading position before the jump that led here. */
  returnPosition: VerseReference | null;
}

interface LocationControls {
  location: ReaderLocation;
  moveTo: (link: ReaderLink) => void;
  /** Moves and keeps the current reading position as `returnPosition`. */
  jumpTo: (link: ReaderLink) => void;
  clearReturnPosition: () => void;
}

function createJumpLocation(target: ReaderTarget, key: number): ReaderLocation {
  const savedPosition = getSavedPosition();
  const isAtTarget = savedPosition && getVerseId(savedPosition) === getVerseId(target.position);
  return { ...target, key, returnPosition: isAtTarget ? null : savedPosition };
}

/** Starts at `target`, or at the saved position if it is null, and jumps whenever it changes. */
export function useReaderLocation(target: ReaderTarget | null): LocationControls {
  const [location, setLocation] = useState(() => {
    const savedTarget = { position: useReadingState.getState().lastPosition, markedRange: null };
    return createJumpLocation(target ?? savedTarget, 0);
  });
  const nextKey = location.key + 1;

  const serializedTarget = JSON.stringify(target);
  const [appliedTarget, setAppliedTarget] = useState(serializedTarget);
  if (serializedTarget !== appliedTarget) {
    setAppliedTarget(serializedTarget);
    if (target) setLocation(createJumpLocation(target, nextKey));
  }

  return {
    location,
    moveTo: (link) =>
      setLocation({ ...createReaderTarget(link), key: nextKey, returnPosition: null }),
    jumpTo: (link) => setLocation(createJumpLocation(createReaderTarget(link), nextKey)),
    clearReturnPosition: () => setLocation({ ...location, returnPosition: null }),
  };
}
