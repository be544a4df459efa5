import { randomUUID } from 'node:crypto';

import type { Plan, PlanSegment, PlanWithDays } from '@/data/plans/plan';
import { applyReadFlags } from '@/data/plans/plan-progress';
import { buildPlanDays } from '@/data/plans/plan-schedule';
import { planTemplates } from '@/data/plans/plan-templates';
import { writePlanWithDays } from '@/data/plans/plan-write-queries';
import type { SqlExecutor } from '@/lib/database/database';

type ReferenceTuple = [book: number, chapter: number, verse: number];

/** Maps a day index to its read flags. Other days are unread. */
type ReadFlagsByDay = Record<number, boolean[]>;

export function createSegment(from: ReferenceTuple, to: ReferenceTuple): PlanSegment {
  const createReference = ([book, chapter, verse]: ReferenceTuple) => ({ book, chapter, verse });
  return { fromRef: createReference(from), toRef: createReference(to) };
}

/** Returns the 31-day Proverbs plan from 8 January 2027, with `overrides` applied. */
export function createTestPlan(
  overrides: Partial<Plan> = {},
  readFlagsByDay: ReadFlagsByDay = {}
): PlanWithDays {
  const plan: Plan = {
    id: randomUUID(),
    name: '31 天读箴言',
    templateId: 'proverbs31',
    ...planTemplates.proverbs31,
    startDate: '2027-01-08',
    reminderTime: null,
    status: 'active',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
  const days = buildPlanDays(plan).map((day) =>
    applyReadFlags(day, readFlagsByDay[day.index] ?? day.readFlags, plan.updatedAt)
  );
  return { plan, days };
}

export async function saveTestPlan(
  database: SqlExecutor,
  overrides?: Partial<Plan>,
  readFlagsByDay?: ReadFlagsByDay
): Promise<Plan> {
  const planWithDays = createTestPlan(overrides, readFlagsByDay);
  await writePlanWithDays(database, planWithDays);
  return planWithDays.plan;
}

/** Two chapters a day. */
export const jonahInTwoDays = {
  name: '两天读约拿书',
  templateId: null,
  segments: [createSegment([32, 1, 1], [32, 4, 11])],
  days: 2,
};
