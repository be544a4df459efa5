import { z } from 'zod';

import { toCalendarDate } from './calendar-date';
import type { CalendarDate } from './calendar-date';

/** Normalizes to UTC with milliseconds, so that string order is chronological order. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

/** An instant as an ISO 8601 string in UTC. */
export type Timestamp = z.infer<typeof timestampSchema>;

export function getCurrentTimestamp(): Timestamp {
  return new Date().toISOString();
}

/** Returns the local date of `timestamp`. */
export function getTimestampDate(timestamp: Timestamp): CalendarDate {
  return toCalendarDate(new Date(timestamp));
}
