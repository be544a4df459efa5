import { saveStoredValues } from '@/data/settings/settings-queries';
import { upsertRecords } from '@/lib/database/records-database';

export async function insertRecords(database, { settings = {}, ...recordsByTable }) {
  for (const [table, records] of Object.entries(recordsByTable)) {
    await upsertRecords(database, table, records);
  }
  await saveStoredValues(database, settings);
}
