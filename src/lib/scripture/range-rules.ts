import { isSameChapter } from './reference';
import type { VerseRange } from './reference';

export function hasOverlap(first: VerseRange, second: VerseRange): boolean {
  return (
    isSameChapter(first, second) &&
    first.verseStart <= second.verseEnd &&
    second.verseStart <= first.verseEnd
  );
}

export function containsRange(outer: VerseRange, inner: VerseRange): boolean {
  return (
    isSameChapter(outer, inner) &&
    outer.verseStart <= inner.verseStart &&
    inner.verseEnd <= outer.verseEnd
  );
}

export function isSameRange(first: VerseRange, second: VerseRange): boolean {
  return containsRange(first, second) && containsRange(second, first);
}
