import { bundledDatabasePath } from '../../scripts/paths';
import { openSqliteDatabase } from '../support/sqlite-connection';

/** Opens the file that `npm run build:data` writes. Callers must not modify it. */
export function openBundledDatabase() {
  return openSqliteDatabase(bundledDatabasePath);
}
