import type { Database } from './database';

/**
 * Returns a function that opens the database once per process, or again after a failure.
 * Start-up repeats on Retry and when Android recreates the activity. There, a second handle shares
 * the first one's native connection, which closes when the first is garbage-collected.
 */
export function shareDatabase(openDatabase: () => Promise<Database>): () => Promise<Database> {
  let database: Promise<Database> | undefined;
  return () => {
    database ??= openDatabase().catch((error: unknown) => {
      database = undefined;
      throw error;
    });
    return database;
  };
}
