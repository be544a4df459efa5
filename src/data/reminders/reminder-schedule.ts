import type { PlanDay } from '@/data/plans/plan';
import { combineDateAndTime } from '@/lib/dates/time-of-day';
import type { TimeOfDay } from '@/lib/dates/time-of-day';

/** An unfinished day of an active plan that has a reminder time. */
export interface PlanReminder {
  planName: string;
  reminderTime: TimeOfDay;
  day: PlanDay;
}

export interface Reminders {
  dailyReminderTime: TimeOfDay | null;
  planReminders: readonly PlanReminder[];
}

export const maxRemindersPerPlan = 14;

// iOS retains at most 64 pending notifications. The repeating daily reminder counts as one.
const maxPendingNotifications = 64;

/** Returns the plan reminders to schedule, soonest first, each with its trigger date. */
export function selectPlanReminders(
  { dailyReminderTime, planReminders }: Reminders,
  now: Date
): (PlanReminder & { date: Date })[] {
  const countsByPlanId = new Map<string, number>();
  const isWithinPlanLimit = ({ day }: PlanReminder): boolean => {
    const reminderCount = (countsByPlanId.get(day.planId) ?? 0) + 1;
    countsByPlanId.set(day.planId, reminderCount);
    return reminderCount <= maxRemindersPerPlan;
  };

  return planReminders
    .map((reminder) => ({
      ...reminder,
      date: combineDateAndTime(reminder.day.scheduledDate, reminder.reminderTime),
    }))
    .filter(({ date }) => date > now)
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .filter(isWithinPlanLimit)
    .slice(0, maxPendingNotifications - (dailyReminderTime === null ? 0 : 1));
}
