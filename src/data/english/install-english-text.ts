import { throwIfAborted, waitForDelay } from '@/lib/abort';
import type { SqlExecutor } from '@/lib/database/database';
import { completeTextCounts } from '@/services/english-archive';
import type { EnglishVerse } from '@/services/english-archive';
import type { TransferOptions } from '@/services/http-client';

import { deleteEnglishText, insertEnglishVerses, markEnglishInstalled } from './english-queries';

/**
 * Commits each batch separately, because one transaction would block every read of the Chinese text
 * until it ends. The text becomes visible after the last batch; a failure deletes its rows.
 */
export async function installEnglishText(
  database: SqlExecutor,
  batches: Iterable<EnglishVerse[]>,
  { signal, onProgress }: TransferOptions
): Promise<void> {
  await deleteEnglishText(database);
  try {
    let verseCount = 0;
    for (const verses of batches) {
      await insertEnglishVerses(database, verses);
      verseCount += verses.length;
      onProgress(Math.min(verseCount / completeTextCounts.verseCount, 1));
      // Yields to the event loop, so that touches and frames are handled between batches.
      await waitForDelay(0, signal);
    }
    await markEnglishInstalled(database);
    throwIfAborted(signal);
  } catch (error) {
    await deleteEnglishText(database);
    throw error;
  }
}
