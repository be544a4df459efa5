import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type {
  QueryClient,
  QueryKey,
  UseMutationOptions,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/contexts/services-context';
import type { SqlExecutor } from '@/lib/database/database';
import type { RecordTable } from '@/lib/database/records-database';

/** Returns the key of a query that reads `tables`. A write to any of them invalidates it. */
export function createRecordsKey(tables: readonly RecordTable[], ...parts: unknown[]): QueryKey {
  return ['records', tables, ...parts];
}

export async function invalidateRecords(
  queryClient: QueryClient,
  tables: readonly RecordTable[]
): Promise<void> {
  const filters = {
    queryKey: ['records'],
    predicate: ({ queryKey: [, readTables] }: { queryKey: QueryKey }) =>
      Array.isArray(readTables) && tables.some((table) => readTables.includes(table)),
  };
  // Invalidation reuses a query's first fetch if it is in flight, although it predates the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function useRecordsQuery<Result>(
  queryKey: QueryKey,
  readRecords: (database: SqlExecutor) => Promise<Result>
): UseQueryResult<Result> {
  const { recordsDatabase } = useServices();
  return useQuery({ queryKey, queryFn: () => readRecords(recordsDatabase) });
}

/** Runs `writeRecords` in one transaction, then refreshes the queries that read `tables`. */
export function useRecordsMutation<Variables = void, Result = void>(
  tables: readonly RecordTable[],
  writeRecords: (transaction: SqlExecutor, variables: Variables) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Variables>, 'mutationFn'>
): UseMutationResult<Result, Error, Variables> {
  const { recordsDatabase } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    async mutationFn(variables) {
      const result = await recordsDatabase.runTransaction((transaction) =>
        writeRecords(transaction, variables)
      );
      await invalidateRecords(queryClient, tables);
      return result;
    },
  });
}
