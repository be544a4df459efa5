import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { CalendarDate } from './calendar-date';

export const timeOfDaySchema = z.iso.time({ precision: z.TimePrecision.Minute });

/** A local time as `HH:mm`. */
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

export function toTimeOfDay(date: Date): TimeOfDay {
  return lightFormat(date, 'HH:mm');
}

export function combineDateAndTime(date: CalendarDate, time: TimeOfDay): Date {
  return parseISO(`${date}T${time}`);
}
