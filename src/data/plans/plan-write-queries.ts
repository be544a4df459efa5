import type { SqlExecutor } from '@/lib/database/database';
import { upsertRecords } from '@/lib/database/records-database';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Timestamp } from '@/lib/dates/timestamp';

import type { Plan, PlanPosition, PlanWithDays } from './plan';
import { applyReadFlags } from './plan-progress';
import { getPlanDay, getPlanWithDays } from './plan-queries';
import { buildPlanDays, getDateSpan, rescheduleUnreadDays } from './plan-schedule';
import { rebuildPlanDays } from './rebuild-plan-days';

/** Inserts the plan, or replaces it and all of its days. */
export async function writePlanWithDays(
  transaction: SqlExecutor,
  { plan, days }: PlanWithDays
): Promise<void> {
  await upsertRecords(transaction, 'plans', [plan]);
  await transaction.run('DELETE FROM planDays WHERE planId = ?', [plan.id]);
  await upsertRecords(transaction, 'planDays', days);
}

/** Creates `plan`, or updates it and retains its read flags. */
export async function savePlan(transaction: SqlExecutor, plan: Plan): Promise<void> {
  const original = await getPlanWithDays(transaction, plan.id);
  const days = original ? rebuildPlanDays(original, plan) : buildPlanDays(plan);
  await writePlanWithDays(transaction, { plan, days });
}

export async function reschedulePlan(
  transaction: SqlExecutor,
  planId: string,
  today: CalendarDate,
  now: Timestamp
): Promise<void> {
  const original = await getPlanWithDays(transaction, planId);
  if (!original) throw new Error(`no plan has id ${planId}`);
  const days = rescheduleUnreadDays(original.days, today);
  const plan = { ...original.plan, startDate: getDateSpan(days).startDate, updatedAt: now };
  await writePlanWithDays(transaction, { plan, days });
}

export async function setReadFlag(
  transaction: SqlExecutor,
  { planId, dayIndex, passageIndex }: PlanPosition,
  isRead: boolean,
  now: Timestamp
): Promise<void> {
  const day = await getPlanDay(transaction, planId, dayIndex);
  if (!day) throw new Error(`plan ${planId} has no day with index ${dayIndex}`);
  const readFlags = day.readFlags.map((flag, index) => (index === passageIndex ? isRead : flag));
  await upsertRecords(transaction, 'planDays', [applyReadFlags(day, readFlags, now)]);
  await transaction.run('UPDATE plans SET updatedAt = ? WHERE id = ?', [now, planId]);
}

export function setPlanStatus(
  transaction: SqlExecutor,
  planId: string,
  status: Plan['status'],
  now: Timestamp
): Promise<void> {
  const parameters = [status, now, planId];
  return transaction.run('UPDATE plans SET status = ?, updatedAt = ? WHERE id = ?', parameters);
}

export function deletePlan(transaction: SqlExecutor, planId: string): Promise<void> {
  return transaction.run('DELETE FROM plans WHERE id = ?', [planId]);
}
