import { endOfDay } from 'date-fns/endOfDay';

import type { SqlExecutor } from '@/lib/database/database';
import { addCalendarDays, parseCalendarDate } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Timestamp } from '@/lib/dates/timestamp';

const exportIntervalDays = 30;

/** The records that users create. History and settings alone do not call for an export. */
const userRecordTimestamps = [
  { table: 'journal', column: 'updatedAt' },
  { table: 'notes', column: 'updatedAt' },
  { table: 'highlights', column: 'updatedAt' },
  { table: 'favorites', column: 'createdAt' },
  { table: 'prayers', column: 'createdAt' },
  { table: 'plans', column: 'updatedAt' },
  { table: 'planDays', column: 'completedAt' },
] as const;

export const userRecordTables = userRecordTimestamps.map(({ table }) => table);

function getEndOfDay(date: CalendarDate): Timestamp {
  return endOfDay(parseCalendarDate(date)).toISOString();
}

async function hasRecordsUntil(database: SqlExecutor, timestamp: Timestamp): Promise<boolean> {
  const selects = userRecordTimestamps.map(
    ({ table, column }) => `SELECT 1 FROM ${table} WHERE ${column} <= ?`
  );
  const parameters = selects.map(() => timestamp);
  return (await database.getFirst(`${selects.join(' UNION ALL ')} LIMIT 1`, parameters)) !== null;
}

/**
 * Returns true if records exist and `exportIntervalDays` have passed since `lastExportedAt` or, if
 * that is null, since the oldest record.
 */
export async function isExportOverdue(
  database: SqlExecutor,
  lastExportedAt: Timestamp | null,
  today: CalendarDate
): Promise<boolean> {
  const cutoff = getEndOfDay(addCalendarDays(today, -exportIntervalDays));
  if (lastExportedAt === null) return hasRecordsUntil(database, cutoff);
  return lastExportedAt <= cutoff && hasRecordsUntil(database, getEndOfDay(today));
}

export async function getDatabaseByteCount(database: SqlExecutor): Promise<number> {
  const row = await database.getFirst<{ byteCount: number }>(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size'
  );
  return row?.byteCount ?? 0;
}
