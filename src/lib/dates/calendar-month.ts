import { addMonths } from 'date-fns/addMonths';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';

import { addCalendarDays, getWeekDates, parseCalendarDate, toCalendarDate } from './calendar-date';
import type { CalendarDate } from './calendar-date';

/** A month as `YYYY-MM`. */
export type CalendarMonth = string;

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getFirstDate(month: CalendarMonth): CalendarDate {
  return `${month}-01`;
}

export function addCalendarMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const firstDay = parseCalendarDate(getFirstDate(month));
  return getCalendarMonth(toCalendarDate(addMonths(firstDay, monthCount)));
}

/** Returns whole weeks, so the first and last may contain dates of the adjacent months. */
export function getMonthWeeks(month: CalendarMonth): CalendarDate[][] {
  const firstDate = getFirstDate(month);
  const weekCount = getWeeksInMonth(parseCalendarDate(firstDate));
  return Array.from({ length: weekCount }, (_, index) =>
    getWeekDates(addCalendarDays(firstDate, index * 7))
  );
}
