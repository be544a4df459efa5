import { getDownloadRows } from '@/data/downloads/download-queries';
import { recoverDownloads } from '@/data/downloads/download-recovery';
import { createQueryClient } from '@/data/query/query-client';

import { createTestServices } from './test-services';

/** Returns the dependencies of an empty queue, and enables fake timers. */
export async function createDownloadContext() {
  jest.useFakeTimers();
  const context = { ...(await createTestServices()), queryClient: createQueryClient() };
  await recoverDownloads(context);
  return context;
}

/** Returns each stored state, such as `done` or `failed: offline`, in chapter order. */
export async function getStoredStates({ recordsDatabase }) {
  const rows = await getDownloadRows(recordsDatabase);
  return rows
    .sort((first, second) => first.chapter - second.chapter)
    .map(({ state, error }) => (error ? `${state}: ${error}` : state));
}
