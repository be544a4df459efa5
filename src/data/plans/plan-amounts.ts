import { psalmsBook } from '@/lib/scripture/books';
import type { VerseRange } from '@/lib/scripture/reference';
import { getVerseCount } from '@/lib/scripture/versification';

import type { Plan, PlanDay } from './plan';
import { countVerses, expandSegments } from './plan-passages';

export interface ReadingAmount {
  unit: 'chapters' | 'psalms' | 'verses';
  count: number;
}

function isWholeChapter({ book, chapter, verseStart, verseEnd }: VerseRange): boolean {
  return verseStart === 1 && verseEnd === getVerseCount(book, chapter);
}

function getChapterUnit(chapters: readonly VerseRange[]): ReadingAmount['unit'] {
  return chapters.every(({ book }) => book === psalmsBook) ? 'psalms' : 'chapters';
}

/** Measures the whole plan in the unit by which its days are split. */
export function measureTotalAmount({
  segments,
  days,
}: Pick<Plan, 'segments' | 'days'>): ReadingAmount {
  const chapters = expandSegments(segments);
  return days <= chapters.length
    ? { unit: getChapterUnit(chapters), count: chapters.length }
    : { unit: 'verses', count: countVerses(chapters) };
}

/** Counts chapters, or verses if any passage is less than a chapter. */
export function measureReadAmount(days: readonly PlanDay[]): ReadingAmount {
  const passages = days.flatMap((day) => day.passages);
  const readPassages = days.flatMap((day) =>
    day.passages.filter((_, index) => day.readFlags[index])
  );
  return passages.every(isWholeChapter)
    ? { unit: getChapterUnit(passages), count: readPassages.length }
    : { unit: 'verses', count: countVerses(readPassages) };
}
