import { z } from 'zod';

import { favoriteSchema, highlightSchema, noteSchema } from '@/data/annotations/annotation';
import { historyItemSchema } from '@/data/history/history-item';
import { journalEntrySchema } from '@/data/journal/journal-entry';
import { planDaySchema, planSchema } from '@/data/plans/plan';
import type { PlanWithDays } from '@/data/plans/plan';
import { prayerItemSchema } from '@/data/prayers/prayer-item';
import { readingStateSchema } from '@/data/reading/reading-state';
import { settingsSchema } from '@/data/settings/settings';
import { timestampSchema } from '@/lib/dates/timestamp';
import { groupItems } from '@/lib/group-items';

export const backupFormat = 'bible-journal-backup';

export const backupVersion = 1;

export const maxBackupBytes = 100_000_000;

/** The omitted settings describe one installation, so they are not exported. */
export const backupSettingsSchema = settingsSchema
  .omit({ hasCompletedOnboarding: true, lastExportedAt: true })
  .extend(readingStateSchema.shape)
  .partial();

/** The settings that the user chooses, as opposed to those that ordinary use changes. */
export const preferenceKeys = backupSettingsSchema
  .keyof()
  .exclude(['lastOpenedAt', 'lastPosition']).options;

export const backupSchema = z.object({
  format: z.literal(backupFormat),
  version: z.literal(backupVersion),
  exportedAt: timestampSchema,
  records: z.object({
    journal: z.array(journalEntrySchema),
    highlights: z.array(highlightSchema),
    favorites: z.array(favoriteSchema),
    notes: z.array(noteSchema),
    plans: z.array(planSchema),
    planDays: z.array(planDaySchema),
    prayers: z.array(prayerItemSchema),
    history: z.array(historyItemSchema),
    settings: backupSettingsSchema,
  }),
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupRecords = Backup['records'];
export type BackupSettings = BackupRecords['settings'];
export type PreferenceKey = (typeof preferenceKeys)[number];

export function joinPlansWithDays({ plans, planDays }: BackupRecords): PlanWithDays[] {
  const daysByPlanId = groupItems(planDays, ({ planId }) => planId);
  return plans.map((plan) => ({
    plan,
    days: (daysByPlanId.get(plan.id) ?? []).sort((first, second) => first.index - second.index),
  }));
}
