import { z } from 'zod';

import { isBlankText } from '@/lib/blank-text';
import { recordIdSchema } from '@/lib/database/record-id';
import { calendarDateSchema } from '@/lib/dates/calendar-date';
import { timestampSchema } from '@/lib/dates/timestamp';

export const journalEntrySchema = z.object({
  id: recordIdSchema,
  day: z.int().min(1).max(365),
  date: calendarDateSchema,
  text: z.string(),
  /** The backup format fixes this spelling. Every other identifier uses `favorite`. */
  favourite: z.boolean(),
  /** When the guided meditation of `date` was finished. */
  completedAt: timestampSchema.nullable().default(null),
  updatedAt: timestampSchema,
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;

export type JournalRow = Omit<JournalEntry, 'favourite'> & { favourite: number };

export function parseJournalRow(row: JournalRow): JournalEntry {
  return { ...row, favourite: row.favourite === 1 };
}

export function hasJournalText({ text }: JournalEntry): boolean {
  return !isBlankText(text);
}
