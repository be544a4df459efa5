import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import type { AppServices } from '@/contexts/services-context';
import { showWriteFailure } from '@/data/query/query-client';
import type { SqlExecutor } from '@/lib/database/database';
import { upsertRecords } from '@/lib/database/records-database';
import type { ChapterReference } from '@/lib/scripture/reference';

import { createAudioTarget, getAudioPath, getDownloadKey } from './download';
import type { Download, DownloadTarget } from './download';
import { deleteDownloadRows } from './download-queries';

export interface DownloadContext extends AppServices {
  queryClient: QueryClient;
}

interface DownloadStore {
  /** Keyed by `getDownloadKey`. The insertion order is the order of the queue. */
  downloads: ReadonlyMap<string, Download>;
  /** Aborts the current transfer. Null while the queue is idle. */
  controller: AbortController | null;
}

export const useDownloadStore = create<DownloadStore>(() => ({
  downloads: new Map(),
  controller: null,
}));

/** Omits the targets that have no record. */
export function findDownloads(
  targets: readonly DownloadTarget[],
  { downloads }: DownloadStore = useDownloadStore.getState()
): Download[] {
  return targets.flatMap((target) => downloads.get(getDownloadKey(target)) ?? []);
}

/** Replaces `removed` with `added` at the end of the queue, in memory only. */
export function replaceDownloads(removed: readonly Download[], added: readonly Download[]): void {
  const downloads = new Map(useDownloadStore.getState().downloads);
  for (const download of removed) downloads.delete(getDownloadKey(download));
  for (const download of added) downloads.set(getDownloadKey(download), download);
  useDownloadStore.setState({ downloads });
}

/** Applies `downloads` synchronously and then persists them. */
export function saveDownloads(database: SqlExecutor, downloads: readonly Download[]): void {
  replaceDownloads(downloads, downloads);
  upsertRecords(database, 'downloads', downloads).catch(showWriteFailure);
}

/** Removes the records, and aborts the current transfer if it is among them. */
export function removeDownloads(database: SqlExecutor, downloads: readonly Download[]): void {
  if (downloads.length === 0) return;
  if (downloads.some(({ state }) => state === 'downloading')) {
    useDownloadStore.getState().controller?.abort();
  }
  replaceDownloads(downloads, []);
  const ids = downloads.map(({ id }) => id);
  deleteDownloadRows(database, ids).catch(showWriteFailure);
}

/** Returns null if the chapter has no file, and removes a `done` record that says otherwise. */
export function getDownloadedUri(
  { fileStorage, recordsDatabase }: Pick<AppServices, 'fileStorage' | 'recordsDatabase'>,
  reference: ChapterReference
): string | null {
  const path = getAudioPath(reference);
  if (fileStorage.getSize(path) > 0) return fileStorage.getUri(path);

  const [download] = findDownloads([createAudioTarget(reference)]);
  if (download?.state === 'done') removeDownloads(recordsDatabase, [download]);
  return null;
}
