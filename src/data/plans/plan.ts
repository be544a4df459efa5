import { z } from 'zod';

import { recordIdSchema } from '@/lib/database/record-id';
import { calendarDateSchema } from '@/lib/dates/calendar-date';
import { timeOfDaySchema } from '@/lib/dates/time-of-day';
import { timestampSchema } from '@/lib/dates/timestamp';
import { verseRangeSchema, verseReferenceSchema } from '@/lib/scripture/reference';

export const maxPlanDays = 730;

export const maxPlanSegments = 20;

const planSegmentSchema = z.object({ fromRef: verseReferenceSchema, toRef: verseReferenceSchema });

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

export type PlanSegment = z.infer<typeof planSegmentSchema>;
export type Plan = z.infer<typeof planSchema>;
export type PlanDay = z.infer<typeof planDaySchema>;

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
