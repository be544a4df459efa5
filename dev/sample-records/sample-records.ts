import type { Favorite, Highlight, Note } from '@/data/annotations/annotation';
import type { HistoryItem } from '@/data/history/history-item';
import type { JournalEntry } from '@/data/journal/journal-entry';
import type { PlanWithDays } from '@/data/plans/plan';
import { writePlanWithDays } from '@/data/plans/plan-write-queries';
import type { PrayerItem } from '@/data/prayers/prayer-item';
import { saveStoredValues } from '@/data/settings/settings-queries';
import type { Database } from '@/lib/database/database';
import { upsertRecords } from '@/lib/database/records-database';

export interface SampleRecords {
  journal: JournalEntry[];
  highlights: Highlight[];
  favorites: Favorite[];
  notes: Note[];
  plans: PlanWithDays[];
  prayers: PrayerItem[];
  history: HistoryItem[];
}

const flatTables = ['journal', 'highlights', 'favorites', 'notes', 'prayers', 'history'] as const;

export function insertSampleRecords(database: Database, records: SampleRecords): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const table of flatTables) await upsertRecords(transaction, table, records[table]);
    for (const planWithDays of records.plans) await writePlanWithDays(transaction, planWithDays);
    await saveStoredValues(transaction, { hasCompletedOnboarding: true });
  });
}
