import { getAudioPath, temporaryDirectory } from './download';
import type { AudioTarget } from './download';
import { findDownloads, removeDownloads, saveDownloads } from './download-store';
import type { DownloadContext } from './download-store';

// Longer than the toast that offers Undo.
const undoPeriodMs = 20_000;

/** Deletes the files of `targets` and cancels those that are pending. */
export function deleteAudio(
  { fileStorage, recordsDatabase }: DownloadContext,
  targets: readonly AudioTarget[]
): void {
  const downloads = findDownloads(targets);
  for (const { localPath } of downloads) fileStorage.delete(localPath);
  removeDownloads(recordsDatabase, downloads);
}

/** Returns a function that restores the chapter within `undoPeriodMs`, without a download. */
export function deleteChapterAudio(
  { fileStorage, recordsDatabase, createId }: DownloadContext,
  target: AudioTarget
): () => void {
  const audioPath = getAudioPath(target);
  const temporaryPath = `${temporaryDirectory}/${createId()}`;
  const downloads = findDownloads([target]);
  if (fileStorage.getSize(audioPath) > 0) fileStorage.move(audioPath, temporaryPath);
  removeDownloads(recordsDatabase, downloads);
  setTimeout(() => fileStorage.delete(temporaryPath), undoPeriodMs);

  return () => {
    if (fileStorage.getSize(temporaryPath) === 0) return;
    // The chapter may have been queued again since the deletion.
    removeDownloads(recordsDatabase, findDownloads([target]));
    fileStorage.move(temporaryPath, audioPath);
    saveDownloads(recordsDatabase, downloads);
  };
}
