import { useCallback, useState } from 'react';

import { defaultReadingState } from '@/data/reading/reading-state';
import { useReadingState } from '@/data/reading/reading-store';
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
  const { lastPosition } = useReadingState.getState();
  // The user did not choose the default position, so it is not offered for return.
  const canReturn = [target.position, defaultReadingState.lastPosition].every(
    (position) => getVerseId(position) !== getVerseId(lastPosition)
  );
  return { ...target, key, returnPosition: canReturn ? lastPosition : null };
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

  const moveTo = useCallback((link: ReaderLink) => {
    setLocation(({ key }) => ({ ...createReaderTarget(link), key: key + 1, returnPosition: null }));
  }, []);

  return {
    location,
    moveTo,
    jumpTo: (link) => setLocation(createJumpLocation(createReaderTarget(link), nextKey)),
    clearReturnPosition: () => setLocation({ ...location, returnPosition: null }),
  };
}
