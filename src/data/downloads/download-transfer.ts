import { invalidateEnglishText } from '@/data/english/english-hooks';
import { installEnglishText } from '@/data/english/install-english-text';
import { throwIfAborted, waitForDelay } from '@/lib/abort';
import type { TransferOptions } from '@/services/http-client';

import { temporaryDirectory } from './download';
import type { Download } from './download';
import { replaceDownloads } from './download-store';
import type { DownloadContext } from './download-store';

/** The progress of the English text at which its download ends and its installation starts. */
export const installStartProgress = 0.7;

const retryDelaysMs = [2000, 4000, 8000];

async function transferEnglishText(
  { englishTextApi, scriptureDatabase, queryClient }: DownloadContext,
  temporaryPath: string,
  { signal, onProgress }: TransferOptions
): Promise<void> {
  const batches = await englishTextApi.downloadText(temporaryPath, {
    signal,
    onProgress: (progress) => onProgress(progress * installStartProgress),
  });
  await installEnglishText(scriptureDatabase, batches, {
    signal,
    onProgress: (progress) =>
      onProgress(installStartProgress + progress * (1 - installStartProgress)),
  });
  await invalidateEnglishText(queryClient);
}

async function attemptTransfer(
  context: DownloadContext,
  download: Download,
  options: TransferOptions
): Promise<number> {
  const { audioApi, fileStorage, createId } = context;
  // The path is unique, because a timed-out native request may still be writing to its file.
  const temporaryPath = `${temporaryDirectory}/${createId()}`;
  try {
    if (download.kind === 'web_text') {
      await transferEnglishText(context, temporaryPath, options);
      return fileStorage.getSize(temporaryPath);
    }
    await audioApi.downloadChapter(download, temporaryPath, options);
    throwIfAborted(options.signal);
    fileStorage.move(temporaryPath, download.localPath);
    return fileStorage.getSize(download.localPath);
  } finally {
    fileStorage.delete(temporaryPath);
  }
}

/** Resolves to the number of bytes received. Rejects when `signal` aborts or the last retry fails. */
export async function transferWithRetries(
  context: DownloadContext,
  download: Download,
  signal: AbortSignal
): Promise<number> {
  const reportStatus = (status: Pick<Download, 'progress' | 'error'>): void => {
    if (!signal.aborted) replaceDownloads([], [{ ...download, ...status }]);
  };
  const onProgress = (progress: number): void => reportStatus({ progress, error: null });

  for (const retryDelayMs of retryDelaysMs) {
    try {
      return await attemptTransfer(context, download, { signal, onProgress });
    } catch {
      reportStatus({ progress: 0, error: 'provider' });
      await waitForDelay(retryDelayMs, signal);
    }
  }
  return attemptTransfer(context, download, { signal, onProgress });
}
