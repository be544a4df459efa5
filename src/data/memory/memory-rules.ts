import { maxMemoryBox } from '@/data/annotations/annotation';
import type { Favorite } from '@/data/annotations/annotation';
import { addCalendarDays } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

export const grades = ['again', 'known'] as const;

type Grade = (typeof grades)[number];

export function gradeCard(favorite: Favorite, grade: Grade, today: CalendarDate): Favorite {
  const memoryBox = grade === 'known' ? Math.min(favorite.memoryBox + 1, maxMemoryBox) : 0;
  return { ...favorite, memoryBox, nextReview: addCalendarDays(today, 2 ** memoryBox) };
}
