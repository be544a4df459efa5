import { getVerseCount } from '@/lib/scripture/versification';

import { isPending } from './download';
import type { Download, DownloadError, DownloadTarget } from './download';

/** The combined status of a chapter, a book or any other list of targets. */
export interface DownloadSummary {
  /** `done` only if every target is done, and `none` if nothing is pending or failed. */
  state: Download['state'] | 'none';
  /** The error of the download that determines `state`. */
  error: DownloadError | null;
  /** 0 to 1, over all targets. */
  progress: number;
  bytes: number;
  doneCount: number;
  pendingCount: number;
  failedCount: number;
}

// The provider publishes no sizes. This assumes 128 kbit/s and 11 seconds per verse.
const audioBytesPerVerse = 180_000;

// The archive and the rows installed from it exist at the same time.
const englishTextBytes = 10_000_000;

/** Downloads leave this much free, so that personal records can still be saved. */
export const reservedBytes = 50_000_000;

const statePrecedence = ['downloading', 'queued', 'failed'] as const;

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function estimateBytes(targets: readonly DownloadTarget[]): number {
  return sumValues(
    targets.map(({ kind, book, chapter }) =>
      kind === 'audio' ? getVerseCount(book, chapter) * audioBytesPerVerse : englishTextBytes
    )
  );
}

/** `downloads` are the records that exist for a list of `targetCount` targets. */
export function summarizeDownloads(
  downloads: readonly Download[],
  targetCount: number
): DownloadSummary {
  const filterByState = (state: Download['state']): Download[] =>
    downloads.filter((download) => download.state === state);
  const [unfinished] = statePrecedence.flatMap(filterByState);
  const doneCount = filterByState('done').length;

  return {
    state: unfinished?.state ?? (doneCount === targetCount ? 'done' : 'none'),
    error: unfinished?.error ?? null,
    progress: sumValues(downloads.map(({ progress }) => progress)) / targetCount,
    bytes: sumValues(downloads.map(({ bytes }) => bytes)),
    doneCount,
    pendingCount: downloads.filter(isPending).length,
    failedCount: filterByState('failed').length,
  };
}
