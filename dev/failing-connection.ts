import type { SqlConnection, SqlValue } from '@/lib/database/database';

import type { Conditions } from './conditions';

/** Wraps `connection`, so that its reads or writes fail while `getCondition` says so. */
export function injectStorageFailures(
  connection: SqlConnection,
  getCondition: () => Conditions['storage']
): SqlConnection {
  return {
    execAsync: (sql) => connection.execAsync(sql),
    closeAsync: () => connection.closeAsync(),
    async runAsync(sql, parameters) {
      if (getCondition() === 'failingWrites') throw new Error('injected write failure');
      return connection.runAsync(sql, parameters);
    },
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      if (getCondition() === 'failingReads') throw new Error('injected read failure');
      return connection.getAllAsync<Row>(sql, parameters);
    },
  };
}
