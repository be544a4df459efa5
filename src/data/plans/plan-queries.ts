import type { SqlExecutor } from '@/lib/database/database';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { parsePlanDayRow, parsePlanRow } from './plan';
import type { Plan, PlanDay, PlanDayRow, PlanRow, PlanWithDays } from './plan';

interface PlanProgress {
  doneDayCount: number;
  missedDayCount: number;
  /** The date of the oldest unfinished day, or null if the plan is finished. */
  nextDate: CalendarDate | null;
}

export interface PlanSummary extends PlanProgress {
  plan: Plan;
  /** The day that is scheduled for today, whether or not it is finished. */
  currentDay: PlanDay | null;
}

/** The SQL negation of `isDayDone`. */
export const unfinishedDayCondition = `instr(readFlags, 'false') > 0`;

export async function getPlanWithDays(
  database: SqlExecutor,
  planId: string
): Promise<PlanWithDays | null> {
  const planRow = await database.getFirst<PlanRow>('SELECT * FROM plans WHERE id = ?', [planId]);
  const dayRows = await database.getAll<PlanDayRow>(
    'SELECT * FROM planDays WHERE planId = ? ORDER BY "index"',
    [planId]
  );
  if (!planRow || dayRows.length === 0) return null;
  return { plan: parsePlanRow(planRow), days: dayRows.map(parsePlanDayRow) };
}

export async function getPlanDay(
  database: SqlExecutor,
  planId: string,
  dayIndex: number
): Promise<PlanDay | null> {
  const row = await database.getFirst<PlanDayRow>(
    'SELECT * FROM planDays WHERE planId = ? AND "index" = ?',
    [planId, dayIndex]
  );
  return row && parsePlanDayRow(row);
}

/** Returns the plans in order of creation. SQLite counts their days, so that only one is parsed. */
export async function getPlanSummaries(
  database: SqlExecutor,
  status: Plan['status'],
  today: CalendarDate
): Promise<PlanSummary[]> {
  const planRows = await database.getAll<PlanRow & PlanProgress>(
    `SELECT plans.*,
       count(*) FILTER (WHERE NOT ${unfinishedDayCondition}) AS doneDayCount,
       count(*) FILTER (WHERE ${unfinishedDayCondition} AND scheduledDate < ?) AS missedDayCount,
       min(scheduledDate) FILTER (WHERE ${unfinishedDayCondition}) AS nextDate
     FROM plans JOIN planDays ON planId = id
     WHERE status = ? GROUP BY plans.rowid ORDER BY plans.rowid`,
    [today, status]
  );
  const dayRows = await database.getAll<PlanDayRow>(
    'SELECT * FROM planDays WHERE scheduledDate = ?',
    [today]
  );
  const currentDays = new Map(dayRows.map((row) => [row.planId, parsePlanDayRow(row)]));

  return planRows.map(({ doneDayCount, missedDayCount, nextDate, ...planRow }) => ({
    plan: parsePlanRow(planRow),
    currentDay: currentDays.get(planRow.id) ?? null,
    doneDayCount,
    missedDayCount,
    nextDate,
  }));
}
