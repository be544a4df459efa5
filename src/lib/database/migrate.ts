import type { Database } from './database';

/**
 * Applies each script of `migrations` that the database has not seen, one transaction per script.
 * `PRAGMA user_version` holds the number of applied scripts.
 */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[]
): Promise<void> {
  const row = await database.getFirst<{ user_version: number }>('PRAGMA user_version');
  const currentVersion = row?.user_version ?? 0;
  if (currentVersion > migrations.length) {
    throw new Error(
      `user_version must be at most ${migrations.length}, received ${currentVersion}`
    );
  }

  for (const [offset, script] of migrations.slice(currentVersion).entries()) {
    await database.runTransaction(async (transaction) => {
      await transaction.executeScript(script);
      await transaction.executeScript(`PRAGMA user_version = ${currentVersion + offset + 1}`);
    });
  }
}
