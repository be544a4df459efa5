import type { SqlExecutor } from '@/lib/database/database';
import { upsertRecords } from '@/lib/database/records-database';

/**
 * Returns the settings table as one object. A key is present only after it has been changed, which
 * distinguishes a choice from a default when a backup is merged.
 */
export async function getStoredValues(database: SqlExecutor): Promise<Record<string, unknown>> {
  const rows = await database.getAll<{ key: string; value: string }>('SELECT * FROM settings');
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export function saveStoredValues(database: SqlExecutor, values: object): Promise<void> {
  const rows = Object.entries(values).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  return upsertRecords(database, 'settings', rows);
}
