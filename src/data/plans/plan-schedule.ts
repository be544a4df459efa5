import { addCalendarDays } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import type { Plan, PlanDay, PlanWithDays } from './plan';
import { expandSegments, splitIntoDays } from './plan-passages';
import { isDayDone } from './plan-progress';

/**
 * Returns a function from day index to date. An edit that keeps `startDate` retains the dates of
 * `original`, so that it does not undo a reschedule.
 */
export function createDateResolver(
  startDate: CalendarDate,
  original?: PlanWithDays
): (index: number) => CalendarDate {
  const retainedDates =
    original?.plan.startDate === startDate
      ? original.days.map((day) => day.scheduledDate).sort()
      : [startDate];
  const lastDate = retainedDates.at(-1) ?? startDate;
  return (index) =>
    retainedDates[index] ?? addCalendarDays(lastDate, index + 1 - retainedDates.length);
}

/** Returns unread days, on consecutive dates from `plan.startDate` unless `getDate` is given. */
export function buildPlanDays(plan: Plan, getDate = createDateResolver(plan.startDate)): PlanDay[] {
  return splitIntoDays(expandSegments(plan.segments), plan.days).map((passages, index) => ({
    planId: plan.id,
    index,
    scheduledDate: getDate(index),
    passages,
    readFlags: passages.map(() => false),
    completedAt: null,
  }));
}

/** Moves the unfinished days, in order, to the dates from `today` that hold no finished day. */
export function rescheduleUnreadDays(days: readonly PlanDay[], today: CalendarDate): PlanDay[] {
  const occupiedDates = new Set(days.filter(isDayDone).map((day) => day.scheduledDate));
  let scheduledDate = addCalendarDays(today, -1);
  return days.map((day) => {
    if (isDayDone(day)) return day;
    do {
      scheduledDate = addCalendarDays(scheduledDate, 1);
    } while (occupiedDates.has(scheduledDate));
    return { ...day, scheduledDate };
  });
}

/** After a reschedule, a day that was read ahead can precede days with a lower index. */
export function getDateSpan(days: readonly PlanDay[]): {
  startDate: CalendarDate;
  endDate: CalendarDate;
} {
  const dates = days.map((day) => day.scheduledDate);
  return {
    startDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    endDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}
