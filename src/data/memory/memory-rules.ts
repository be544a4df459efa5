import { maxMemoryBox } from '@/data/annotations/annotation';
import type { Favorite } from '@/data/annotations/annotation';
import { addCalendarDays } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

export type Grade = 'again' | 'known';

export type ReviewSchedule = Pick<Favorite, 'memoryBox' | 'nextReview'>;

export function scheduleReview(box: number, grade: Grade, today: CalendarDate): ReviewSchedule {
  const memoryBox = grade === 'known' ? Math.min(box + 1, maxMemoryBox) : 0;
  return { memoryBox, nextReview: addCalendarDays(today, 2 ** memoryBox) };
}

const clausePattern = /[^，。；：、！？「」『』（）―－—…\s]+/g;

/** Masks all but the first character of each clause. Punctuation and length are preserved. */
export function createHint(text: string): string {
  return text.replace(clausePattern, (clause) =>
    Array.from(clause, (character, index) => (index === 0 ? character : '＿')).join('')
  );
}
