import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

export const calendarDateSchema = z.iso.date();

/** A local date as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = z.infer<typeof calendarDateSchema>;

export function toCalendarDate(date: Date): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local noon, because daylight saving skips midnight in some time zones. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** The result is negative if `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

/** Returns Sunday to Saturday of the week that contains `date`. */
export function getWeekDates(date: CalendarDate): CalendarDate[] {
  const weekdayIndex = parseCalendarDate(date).getDay();
  return Array.from({ length: 7 }, (_, index) => addCalendarDays(date, index - weekdayIndex));
}
