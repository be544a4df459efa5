import { z } from 'zod';

import { isBlankText } from '@/lib/blank-text';
import { recordIdSchema } from '@/lib/database/record-id';
import { countDaysBetween } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { getTimestampDate, timestampSchema } from '@/lib/dates/timestamp';
import type { Timestamp } from '@/lib/dates/timestamp';

export const prayerStatuses = ['praying', 'answered', 'archived'] as const;

export const prayerItemSchema = z.object({
  id: recordIdSchema,
  /** Empty if the user wrote only the detail. */
  title: z.string(),
  detail: z.string(),
  status: z.enum(prayerStatuses),
  createdAt: timestampSchema,
  answeredAt: timestampSchema.nullable(),
});

export type PrayerItem = z.infer<typeof prayerItemSchema>;
export type PrayerStatus = PrayerItem['status'];
export type PrayerText = Pick<PrayerItem, 'title' | 'detail'>;
export type PrayerProgress = Pick<PrayerItem, 'id' | 'status' | 'answeredAt'>;

interface PrayerPeriod {
  startDate: CalendarDate;
  answeredDate: CalendarDate | null;
  /** Includes both the first and the last day. */
  dayCount: number;
}

export function hasPrayerText({ title, detail }: PrayerText): boolean {
  return !isBlankText(title + detail);
}

/** Archiving retains `answeredAt`, and returning to `praying` clears it. */
export function applyPrayerStatus(
  { id, answeredAt }: PrayerProgress,
  status: PrayerStatus,
  changedAt: Timestamp
): PrayerProgress {
  switch (status) {
    case 'praying':
      return { id, status, answeredAt: null };
    case 'answered':
      return { id, status, answeredAt: answeredAt ?? changedAt };
    case 'archived':
      return { id, status, answeredAt };
  }
}

/** Returns the local dates of an item. The period of an unanswered item ends at `today`. */
export function getPrayerPeriod(
  { createdAt, answeredAt }: Pick<PrayerItem, 'createdAt' | 'answeredAt'>,
  today: CalendarDate
): PrayerPeriod {
  const startDate = getTimestampDate(createdAt);
  const answeredDate = answeredAt === null ? null : getTimestampDate(answeredAt);
  // A change of the device clock or time zone can put the end before the start.
  const dayCount = Math.max(1, countDaysBetween(startDate, answeredDate ?? today) + 1);
  return { startDate, answeredDate, dayCount };
}
