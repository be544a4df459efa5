import { getDevotionalDay } from '@/data/devotionals/devotional-day';
import type { SqlExecutor } from '@/lib/database/database';
import { upsertRecords } from '@/lib/database/records-database';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { hasJournalText, parseJournalRow } from './journal-entry';
import type { JournalEntry, JournalRow } from './journal-entry';

export type JournalChanges = Partial<Pick<JournalEntry, 'text' | 'favourite' | 'completedAt'>>;

export async function getJournalEntry(
  database: SqlExecutor,
  date: CalendarDate
): Promise<JournalEntry | null> {
  const row = await database.getFirst<JournalRow>('SELECT * FROM journal WHERE date = ?', [date]);
  return row && parseJournalRow(row);
}

/** Returns the entries that exist for `dates`, keyed by date. */
export async function getJournalEntries(
  database: SqlExecutor,
  dates: readonly CalendarDate[]
): Promise<Partial<Record<CalendarDate, JournalEntry>>> {
  const rows = await database.getAll<JournalRow>(
    'SELECT * FROM journal WHERE date IN (SELECT value FROM json_each(?))',
    [JSON.stringify(dates)]
  );
  return Object.fromEntries(rows.map((row) => [row.date, parseJournalRow(row)]));
}

/** Returns the entries with text for the devotional of `date` in earlier years, newest first. */
export async function getEarlierJournalEntries(
  database: SqlExecutor,
  date: CalendarDate
): Promise<JournalEntry[]> {
  const rows = await database.getAll<JournalRow>(
    `SELECT * FROM journal WHERE day = ? AND date < date(?, 'start of year') ORDER BY date DESC`,
    [getDevotionalDay(date), date]
  );
  return rows.map(parseJournalRow).filter(hasJournalText);
}

/**
 * Merges `changes` into the entry of `date`. A missing entry is created with `id`, and an entry
 * that is left with no text, favourite or completion is deleted.
 */
export async function updateJournalEntry(
  transaction: SqlExecutor,
  date: CalendarDate,
  changes: JournalChanges,
  { id, updatedAt }: Pick<JournalEntry, 'id' | 'updatedAt'>
): Promise<void> {
  const day = getDevotionalDay(date);
  const blankEntry = { id, day, date, text: '', favourite: false, completedAt: null };
  const storedEntry = await getJournalEntry(transaction, date);
  const entry: JournalEntry = { ...(storedEntry ?? blankEntry), ...changes, updatedAt };

  const isBlank = entry.text === '' && !entry.favourite && entry.completedAt === null;
  if (isBlank) await transaction.run('DELETE FROM journal WHERE date = ?', [date]);
  else await upsertRecords(transaction, 'journal', [entry]);
}
