import type { Language } from '@/i18n/languages';

import { parseCalendarDate } from './calendar-date';
import type { CalendarDate } from './calendar-date';

const dateFormats = {
  full: { year: 'numeric', month: 'long', day: 'numeric' },
  yearMonthDay: { year: 'numeric', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  yearMonth: { year: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  narrowWeekday: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormat = keyof typeof dateFormats;

// Constructing a formatter is far slower than using one, and a calendar formats 40 dates.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

export function formatCalendarDate(
  date: CalendarDate,
  format: DateFormat,
  language: Language
): string {
  const localNoon = parseCalendarDate(date);
  // A formatter retains the time zone of its construction, so the key includes the offset.
  const cacheKey = `${language} ${format} ${localNoon.getTimezoneOffset()}`;
  const formatter =
    formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(language, dateFormats[format]);
  formatterCache.set(cacheKey, formatter);
  return formatter.format(localNoon);
}
