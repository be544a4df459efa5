import { psalmsBook } from '@/lib/scripture/books';
import type { VerseRange } from '@/lib/scripture/reference';

import type { Plan, PlanWithDays } from './plan';
import { countVerses, expandSegments } from './plan-passages';

export interface ReadingAmount {
  unit: 'chapters' | 'psalms' | 'verses';
  count: number;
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

/** Counts chapters, or verses if any chapter is divided into several passages. */
export function measureReadAmount({ plan, days }: PlanWithDays): ReadingAmount {
  const chapters = expandSegments(plan.segments);
  const readPassages = days.flatMap((day) =>
    day.passages.filter((_, index) => day.readFlags[index])
  );
  return days.flatMap((day) => day.passages).length === chapters.length
    ? { unit: getChapterUnit(chapters), count: readPassages.length }
    : { unit: 'verses', count: countVerses(readPassages) };
}
