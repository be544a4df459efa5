import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openSqliteDatabase } from './sqlite-connection';

/** `npm test` builds this file before Jest starts. */
export const standInDatabaseContent = readFileSync(
  path.join(__dirname, '../../dev/generated/stand-in-scripture.db')
);

/** Returns an in-memory copy, which a test can modify. */
export function openStandInDatabase() {
  return openSqliteDatabase(standInDatabaseContent);
}
