import { parseFavoriteRow } from '@/data/annotations/annotation';
import type { FavoriteRow, Highlight, Note } from '@/data/annotations/annotation';
import type { HistoryItem } from '@/data/history/history-item';
import { parseJournalRow } from '@/data/journal/journal-entry';
import type { JournalRow } from '@/data/journal/journal-entry';
import { parsePlanDayRow, parsePlanRow } from '@/data/plans/plan';
import type { PlanDayRow, PlanRow } from '@/data/plans/plan';
import type { PrayerItem } from '@/data/prayers/prayer-item';
import { getStoredValues } from '@/data/settings/settings-queries';
import type { SqlExecutor } from '@/lib/database/database';
import type { RecordTable } from '@/lib/database/records-database';

import { backupSettingsSchema } from './backup';
import type { BackupRecords } from './backup';

/** `settings` contains only the values that the user has changed. */
export async function getAllRecords(transaction: SqlExecutor): Promise<BackupRecords> {
  const getRows = <Row>(table: RecordTable): Promise<Row[]> =>
    transaction.getAll<Row>(`SELECT * FROM ${table} ORDER BY rowid`);

  return {
    journal: (await getRows<JournalRow>('journal')).map(parseJournalRow),
    highlights: await getRows<Highlight>('highlights'),
    favorites: (await getRows<FavoriteRow>('favorites')).map(parseFavoriteRow),
    notes: await getRows<Note>('notes'),
    plans: (await getRows<PlanRow>('plans')).map(parsePlanRow),
    planDays: (await getRows<PlanDayRow>('planDays')).map(parsePlanDayRow),
    prayers: await getRows<PrayerItem>('prayers'),
    history: await getRows<HistoryItem>('history'),
    settings: backupSettingsSchema.parse(await getStoredValues(transaction)),
  };
}

export function getJournalInDateOrder(database: SqlExecutor): Promise<JournalRow[]> {
  return database.getAll('SELECT * FROM journal ORDER BY date');
}

export function getNotesInCanonicalOrder(database: SqlExecutor): Promise<Note[]> {
  return database.getAll('SELECT * FROM notes ORDER BY book, chapter, verseStart, updatedAt');
}
