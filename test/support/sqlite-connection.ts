import BetterSqlite from 'better-sqlite3';

import { createDatabase } from '@/lib/database/database';
import type { Database, SqlConnection, SqlValue } from '@/lib/database/database';

/** `source` is a file path, `:memory:` or the serialized content of a database. */
export function openSqliteConnection(source: string | Buffer = ':memory:'): SqlConnection {
  const sqlite = new BetterSqlite(source);
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.prepare(sql).run(parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      sqlite.prepare<SqlValue[], Row>(sql).all(...parameters),
    closeAsync: async () => void sqlite.close(),
  };
}

export function openSqliteDatabase(source?: string | Buffer): Database {
  return createDatabase(openSqliteConnection(source));
}
