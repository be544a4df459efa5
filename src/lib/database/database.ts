import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** A database or an open transaction. */
export interface SqlExecutor {
  /** Executes one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

export interface Database extends SqlExecutor {
  /** Holds the mutex until `task` settles, so `task` must query through `transaction` only. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

type OperationRunner = <Result>(operation: () => Promise<Result>) => Promise<Result>;

function createExecutor(connection: SqlConnection, runOperation: OperationRunner): SqlExecutor {
  const getAll = <Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> =>
    runOperation(() => connection.getAllAsync<Row>(sql, parameters));

  return {
    getAll,
    executeScript: (sql) => runOperation(() => connection.execAsync(sql)),
    async run(sql, parameters = []) {
      await runOperation(() => connection.runAsync(sql, parameters));
    },
    async getFirst<Row>(sql: string, parameters?: SqlValue[]) {
      const [row] = await getAll<Row>(sql, parameters);
      return row ?? null;
    },
  };
}

/**
 * Serializes access to `connection`. Without the mutex, an unrelated statement would join an open
 * transaction and be rolled back with it.
 */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  const transaction = createExecutor(connection, (operation) => operation());

  return {
    ...createExecutor(connection, (operation) => mutex.runExclusive(operation)),
    close: () => mutex.runExclusive(() => connection.closeAsync()),
    runTransaction: (task) =>
      mutex.runExclusive(async () => {
        await connection.execAsync('BEGIN');
        try {
          const result = await task(transaction);
          await connection.execAsync('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already. The resulting
          // ROLLBACK error must not replace the original error.
          await connection.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
