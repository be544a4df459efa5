import { z } from 'zod';

import { recordIdSchema } from '@/lib/database/record-id';
import { calendarDateSchema } from '@/lib/dates/calendar-date';
import { timeOfDaySchema } from '@/lib/dates/time-of-day';
import { timestampSchema } from '@/lib/dates/timestamp';
import { verseRangeSchema, verseReferenceSchema } from '@/lib/scripture/reference';
import type { VerseReference } from '@/lib/scripture/reference';
import { getVerseId } from '@/lib/scripture/verse-id';

export const maxPlanDays = 730;

export const maxPlanSegments = 20;

export function isSegmentOrdered(segment: Record<'fromRef' | 'toRef', VerseReference>): boolean {
  return getVerseId(segment.fromRef) <= getVerseId(segment.toRef);
}

const planSegmentSchema = z
  .object({ fromRef: verseReferenceSchema, toRef: verseReferenceSchema })
  .refine(isSegmentOrdered, {
    error: 'fromRef must not follow toRef',
    // getVerseId throws for a reference that does not exist.
    when: ({ issues }) => issues.length === 0,
  });

export const planSchema = z.object({
  id: recordIdSchema,
  name: z.string(),
  templateId: z.string().nullable(),
  segments: z.array(planSegmentSchema).min(1).max(maxPlanSegments),
  startDate: calendarDateSchema,
  days: z.int().min(1).max(maxPlanDays),
  reminderTime: timeOfDaySchema.nullable(),
  status: z.enum(['active', 'archived']),
  updatedAt: timestampSchema,
});

export const planDaySchema = z
  .object({
    planId: recordIdSchema,
    index: z.int().nonnegative(),
    scheduledDate: calendarDateSchema,
    passages: z.array(verseRangeSchema).min(1),
    readFlags: z.array(z.boolean()),
    completedAt: timestampSchema.nullable(),
  })
  .refine(({ passages, readFlags }) => passages.length === readFlags.length, {
    path: ['readFlags'],
    error: 'readFlags must have one element per passage',
  });

export const indexParameterSchema = z.coerce.number().int().nonnegative();

/** The route parameters that identify one passage of one plan day. */
export const planPositionSchema = z.object({
  planId: recordIdSchema,
  dayIndex: indexParameterSchema,
  passageIndex: indexParameterSchema,
});

export type PlanPosition = z.infer<typeof planPositionSchema>;
export type PlanSegment = z.infer<typeof planSegmentSchema>;
export type Plan = z.infer<typeof planSchema>;
export type PlanDay = z.infer<typeof planDaySchema>;

export interface PlanWithDays {
  plan: Plan;
  /** In index order. */
  days: PlanDay[];
}

export type PlanRow = Omit<Plan, 'segments'> & { segments: string };

export type PlanDayRow = Omit<PlanDay, 'passages' | 'readFlags'> & {
  passages: string;
  readFlags: string;
};

export function parsePlanRow(row: PlanRow): Plan {
  return { ...row, segments: JSON.parse(row.segments) };
}

export function parsePlanDayRow(row: PlanDayRow): PlanDay {
  return { ...row, passages: JSON.parse(row.passages), readFlags: JSON.parse(row.readFlags) };
}
