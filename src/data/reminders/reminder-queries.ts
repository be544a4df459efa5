import { parsePlanDayRow } from '@/data/plans/plan';
import type { PlanDayRow } from '@/data/plans/plan';
import { unfinishedDayCondition } from '@/data/plans/plan-queries';
import type { SqlExecutor } from '@/lib/database/database';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { maxRemindersPerPlan } from './reminder-schedule';
import type { PlanReminder } from './reminder-schedule';

/** Returns one more day per plan than can be scheduled, because today's time may have passed. */
export async function getPlanReminders(
  database: SqlExecutor,
  today: CalendarDate
): Promise<PlanReminder[]> {
  const rows = await database.getAll<PlanDayRow & Omit<PlanReminder, 'day'>>(
    `SELECT name AS planName, reminderTime, planDays.*
     FROM plans JOIN planDays ON planDays.rowid IN (
       SELECT rowid FROM planDays
       WHERE planId = plans.id AND scheduledDate >= ? AND ${unfinishedDayCondition}
       ORDER BY scheduledDate LIMIT ?
     )
     WHERE status = 'active' AND reminderTime IS NOT NULL`,
    [today, maxRemindersPerPlan + 1]
  );
  return rows.map(({ planName, reminderTime, ...dayRow }) => ({
    planName,
    reminderTime,
    day: parsePlanDayRow(dayRow),
  }));
}
