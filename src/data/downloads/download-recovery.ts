import { deleteEnglishText, isEnglishInstalled } from '@/data/english/english-queries';

import { audioDirectory, isPending, temporaryDirectory } from './download';
import type { Download } from './download';
import { getDownloadRows } from './download-queries';
import { markFailed } from './download-queue';
import {
  removeDownloads,
  replaceDownloads,
  saveDownloads,
  useDownloadStore,
} from './download-store';
import type { DownloadContext } from './download-store';

/**
 * Loads the records into an empty queue and reconciles them with the content on the device, which
 * is the source of truth: a force-quit can happen between writing the content and its record.
 */
export async function recoverDownloads(context: DownloadContext): Promise<void> {
  const { recordsDatabase, scriptureDatabase, fileStorage } = context;
  useDownloadStore.getState().controller?.abort();
  useDownloadStore.setState({ downloads: new Map() });

  for (const path of fileStorage.listFiles(temporaryDirectory)) fileStorage.delete(path);
  const hasEnglishText = await isEnglishInstalled(scriptureDatabase);
  if (!hasEnglishText) await deleteEnglishText(scriptureDatabase);

  const audioPaths = new Set(fileStorage.listFiles(audioDirectory));
  const hasContent = ({ kind, localPath }: Download): boolean =>
    kind === 'audio' ? audioPaths.has(localPath) : hasEnglishText;
  const markDone = (download: Download): Download => {
    const bytes = download.kind === 'audio' ? fileStorage.getSize(download.localPath) : 0;
    return { ...download, state: 'done', progress: 1, bytes, error: null };
  };

  const rows = await getDownloadRows(recordsDatabase);
  const missing = rows.filter((row) => row.state === 'done' && !hasContent(row));
  const completed = rows.filter((row) => row.state !== 'done' && hasContent(row));
  const interrupted = rows.filter((row) => isPending(row) && !hasContent(row));
  replaceDownloads([], rows);
  removeDownloads(recordsDatabase, missing);
  saveDownloads(recordsDatabase, [
    ...completed.map(markDone),
    ...interrupted.map((row) => markFailed(row, 'interrupted')),
  ]);
}
