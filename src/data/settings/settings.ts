import { z } from 'zod';

import { languages } from '@/i18n/languages';
import { timeOfDaySchema } from '@/lib/dates/time-of-day';
import { timestampSchema } from '@/lib/dates/timestamp';
import { scripts } from '@/lib/scripture/script';

export const userStatusValues = ['busy', 'steady', 'struggling', 'growing'] as const;

const userStatusSchema = z.object({ value: z.enum(userStatusValues), setAt: timestampSchema });

export type UserStatus = z.infer<typeof userStatusSchema>;

export const settingsSchema = z.object({
  /** Null follows the device. */
  language: z.enum(languages).nullable(),
  /** Null follows the language. */
  script: z.enum(scripts).nullable(),
  dailyReminderTime: timeOfDaySchema.nullable(),
  userStatus: userStatusSchema.nullable(),
  hasCompletedOnboarding: z.boolean(),
  lastOpenedAt: timestampSchema.nullable(),
  lastExportedAt: timestampSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

const defaultSettings: Settings = {
  language: null,
  script: null,
  dailyReminderTime: null,
  userStatus: null,
  hasCompletedOnboarding: false,
  lastOpenedAt: null,
  lastExportedAt: null,
};

const storedSettingsSchema = settingsSchema.partial();

export function parseSettings(storedValues: unknown): Settings {
  return { ...defaultSettings, ...storedSettingsSchema.parse(storedValues) };
}
