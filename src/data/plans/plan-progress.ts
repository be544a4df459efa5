import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Timestamp } from '@/lib/dates/timestamp';

import type { PlanDay } from './plan';

export const dayStatuses = ['done', 'partial', 'missed', 'due', 'future'] as const;

export type DayStatus = (typeof dayStatuses)[number];

export function isDayDone({ readFlags }: PlanDay): boolean {
  return readFlags.every(Boolean);
}

/** A past partial day is missed, although its status is `partial`. */
export function isDayMissed(day: PlanDay, today: CalendarDate): boolean {
  return day.scheduledDate < today && !isDayDone(day);
}

export function getDayStatus(day: PlanDay, today: CalendarDate): DayStatus {
  if (isDayDone(day)) return 'done';
  if (day.readFlags.includes(true)) return 'partial';
  if (day.scheduledDate === today) return 'due';
  return day.scheduledDate < today ? 'missed' : 'future';
}

/** Returns undefined if the plan is finished. */
export function findOldestUnfinishedDay(days: readonly PlanDay[]): PlanDay | undefined {
  const unfinishedDays = days.filter((day) => !isDayDone(day));
  const [oldestDate] = unfinishedDays.map((day) => day.scheduledDate).sort();
  return unfinishedDays.find((day) => day.scheduledDate === oldestDate);
}

/**
 * Returns the unread passage to read after `passageIndex`, wrapping around to any that were
 * skipped. A finished day is reread in order.
 */
export function findNextPassageIndex(day: PlanDay, passageIndex: number): number | undefined {
  const indexes = [...day.passages.keys()];
  const laterIndexes = indexes.slice(passageIndex + 1);
  if (isDayDone(day)) return laterIndexes[0];
  return [...laterIndexes, ...indexes.slice(0, passageIndex)].find(
    (index) => !day.readFlags[index]
  );
}

export function applyReadFlags(day: PlanDay, readFlags: boolean[], now: Timestamp): PlanDay {
  const completedAt = readFlags.every(Boolean) ? (day.completedAt ?? now) : null;
  return { ...day, readFlags, completedAt };
}
