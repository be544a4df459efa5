import { resolveProjectPath } from '../scripts/paths';
import { buildDatabase } from '../scripts/scripture/build-database';
import { generateStandInRows } from './stand-ins/scripture-text';

export const standInDatabasePath = resolveProjectPath('dev/generated/stand-in-scripture.db');

export function buildStandInDatabase(): Promise<void> {
  const source = {
    inputPaths: [require.resolve('./stand-ins/scripture-text'), require.resolve('./all-verses')],
    getRows: generateStandInRows,
  };
  return buildDatabase(source, standInDatabasePath);
}
