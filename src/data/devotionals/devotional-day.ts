import { getDayOfYear } from 'date-fns/getDayOfYear';
import { isLeapYear } from 'date-fns/isLeapYear';

import { parseCalendarDate } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

const leapDayOfYear = 60;

/** Returns 1 to 365. February 29 reuses day 59, so a date has the same day in every year. */
export function getDevotionalDay(date: CalendarDate): number {
  const localDate = parseCalendarDate(date);
  const dayOfYear = getDayOfYear(localDate);
  return isLeapYear(localDate) && dayOfYear >= leapDayOfYear ? dayOfYear - 1 : dayOfYear;
}
