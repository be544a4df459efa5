import type { SqlExecutor } from '@/lib/database/database';

import { downloadSchema } from './download';
import type { Download } from './download';

export async function getDownloadRows(database: SqlExecutor): Promise<Download[]> {
  return downloadSchema.array().parse(await database.getAll('SELECT * FROM downloads'));
}

export function deleteDownloadRows(database: SqlExecutor, ids: readonly string[]): Promise<void> {
  return database.run('DELETE FROM downloads WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
