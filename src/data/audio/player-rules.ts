import { getNextChapter, getPreviousChapter, isSameChapter } from '@/lib/scripture/reference';
import type { ChapterReference } from '@/lib/scripture/reference';

import type { PlayerState } from './player-state';

const directions = ['previous', 'next'] as const;

export type Direction = (typeof directions)[number];

type QueueState = Pick<PlayerState, 'chapter' | 'queue'>;

/** Returns each chapter of `passages` once, in order of first appearance. */
export function createQueue(passages: readonly ChapterReference[]): ChapterReference[] {
  const chaptersByKey = new Map(
    passages.map(({ book, chapter }) => [`${book}:${chapter}`, { book, chapter }])
  );
  return [...chaptersByKey.values()];
}

export function getQueueIndex(queue: ChapterReference[], chapter: ChapterReference): number {
  return queue.findIndex((candidate) => isSameChapter(candidate, chapter));
}

/** Returns null at either end of the queue or, without a queue, of the Bible. */
export function getAdjacentChapter(
  { chapter, queue }: QueueState,
  direction: Direction
): ChapterReference | null {
  if (!chapter) return null;
  if (queue) return queue[getQueueIndex(queue, chapter) + (direction === 'next' ? 1 : -1)] ?? null;
  return direction === 'next' ? getNextChapter(chapter) : getPreviousChapter(chapter);
}

export function isAdjacentChapter(state: QueueState, reference: ChapterReference): boolean {
  return directions
    .map((direction) => getAdjacentChapter(state, direction))
    .some((chapter) => chapter !== null && isSameChapter(chapter, reference));
}

export function isCurrentChapter({ chapter }: QueueState, reference: ChapterReference): boolean {
  return chapter !== null && isSameChapter(chapter, reference);
}

export function isPlaybackActive({ status }: PlayerState): boolean {
  return status === 'playing' || status === 'buffering';
}

export function hasSleepTimerExpired({ sleepDeadline }: PlayerState, now: number): boolean {
  return sleepDeadline !== null && now >= sleepDeadline;
}

/** Returns 0 to 1. */
export function getPlayedFraction({ positionSeconds, durationSeconds }: PlayerState): number {
  return durationSeconds > 0 ? Math.min(positionSeconds / durationSeconds, 1) : 0;
}
