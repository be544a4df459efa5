import mergedRanges from '@/lib/scripture/merged-ranges.json';
import { getChapterRange, getNextChapter, isSameChapter } from '@/lib/scripture/reference';
import type { ChapterReference, VerseRange } from '@/lib/scripture/reference';
import { getChapterCount, getVerseCount } from '@/lib/scripture/versification';

import { isSegmentOrdered } from './plan';
import type { PlanSegment } from './plan';

export function createBookSegment(firstBook: number, lastBook = firstBook): PlanSegment {
  const chapter = getChapterCount(lastBook);
  return {
    fromRef: { book: firstBook, chapter: 1, verse: 1 },
    toRef: { book: lastBook, chapter, verse: getVerseCount(lastBook, chapter) },
  };
}

export function createRangeSegment({
  book,
  chapter,
  verseStart,
  verseEnd,
}: VerseRange): PlanSegment {
  return {
    fromRef: { book, chapter, verse: verseStart },
    toRef: { book, chapter, verse: verseEnd },
  };
}

function expandSegment(segment: PlanSegment): VerseRange[] {
  if (!isSegmentOrdered(segment)) {
    throw new RangeError(`fromRef must not follow toRef, received ${JSON.stringify(segment)}`);
  }
  const { fromRef, toRef } = segment;
  const passages: VerseRange[] = [];
  let chapter: ChapterReference | null = fromRef;
  while (chapter) {
    const passage = getChapterRange(chapter);
    if (isSameChapter(chapter, fromRef)) passage.verseStart = fromRef.verse;
    if (isSameChapter(chapter, toRef)) passage.verseEnd = toRef.verse;
    passages.push(passage);
    chapter = isSameChapter(chapter, toRef) ? null : getNextChapter(chapter);
  }
  return passages;
}

/** Returns one passage for each chapter of each segment, in the order of `segments`. */
export function expandSegments(segments: readonly PlanSegment[]): VerseRange[] {
  return segments.flatMap(expandSegment);
}

/** Returns one range per verse. A merged verse is one range. */
function splitIntoVerses(passage: VerseRange): VerseRange[] {
  const { book, chapter } = passage;
  const chapterMergedRanges = mergedRanges.filter((range) => isSameChapter(range, passage));
  const verses: VerseRange[] = [];
  let verseStart = passage.verseStart;
  while (verseStart <= passage.verseEnd) {
    const mergedRange = chapterMergedRanges.find(
      (range) => range.verseStart <= verseStart && verseStart <= range.verseEnd
    );
    const verseEnd = Math.min(mergedRange?.verseEnd ?? verseStart, passage.verseEnd);
    verses.push({ book, chapter, verseStart, verseEnd });
    verseStart = verseEnd + 1;
  }
  return verses;
}

/** A merged verse counts as one. */
export function countVerses(passages: readonly VerseRange[]): number {
  return passages.flatMap(splitIntoVerses).length;
}

function joinConsecutiveVerses(verses: readonly VerseRange[]): VerseRange[] {
  const passages: VerseRange[] = [];
  for (const verse of verses) {
    const previous = passages.at(-1);
    if (previous && isSameChapter(previous, verse) && previous.verseEnd + 1 === verse.verseStart) {
      previous.verseEnd = verse.verseEnd;
    } else {
      passages.push({ ...verse });
    }
  }
  return passages;
}

/** Earlier groups take the remainder. */
function splitEvenly<Item>(items: readonly Item[], groupCount: number): Item[][] {
  const groupSize = Math.floor(items.length / groupCount);
  const remainder = items.length % groupCount;
  const getOffset = (index: number): number => index * groupSize + Math.min(index, remainder);
  return Array.from({ length: groupCount }, (_, index) =>
    items.slice(getOffset(index), getOffset(index + 1))
  );
}

/** Returns each day's passages: split by chapter, or by verse if `dayCount` exceeds `chapters`. */
export function splitIntoDays(chapters: readonly VerseRange[], dayCount: number): VerseRange[][] {
  if (dayCount <= chapters.length) return splitEvenly(chapters, dayCount);

  const verses = chapters.flatMap(splitIntoVerses);
  if (dayCount > verses.length) {
    throw new RangeError(`dayCount must not exceed ${verses.length} verses, received ${dayCount}`);
  }
  return splitEvenly(verses, dayCount).map(joinConsecutiveVerses);
}
