import { getAudioPath, isPending } from './download';
import type { Download, DownloadError, DownloadTarget } from './download';
import { findDownloads, saveDownloads, useDownloadStore } from './download-store';
import type { DownloadContext } from './download-store';
import { estimateBytes, reservedBytes } from './download-summary';
import { transferWithRetries } from './download-transfer';

export type EnqueueResult =
  | { kind: 'queued' }
  | { kind: 'offline' }
  | { kind: 'insufficientSpace'; requiredBytes: number; freeBytes: number };

// Without a limit, a provider outage would cost four requests for each chapter of a book.
const maxConsecutiveFailures = 3;

function getPendingDownloads(): Download[] {
  return [...useDownloadStore.getState().downloads.values()].filter(isPending);
}

/** The English text goes first, so that it does not wait for whole books of audio. */
function getNextDownload(): Download | undefined {
  const downloads = getPendingDownloads();
  return downloads.find(({ kind }) => kind === 'web_text') ?? downloads[0];
}

export function markFailed(download: Download, error: DownloadError): Download {
  return { ...download, state: 'failed', progress: 0, error };
}

export function failPendingDownloads(context: DownloadContext, error: DownloadError): void {
  useDownloadStore.getState().controller?.abort();
  const downloads = getPendingDownloads().map((download) => markFailed(download, error));
  saveDownloads(context.recordsDatabase, downloads);
}

async function diagnoseFailure({ network, fileStorage }: DownloadContext): Promise<DownloadError> {
  if (fileStorage.getFreeBytes() < reservedBytes) return 'storage';
  return (await network.isOnline()) ? 'provider' : 'offline';
}

/** Resolves to null on success, and on an abort, whose initiator updates the record. */
async function runDownload(
  context: DownloadContext,
  queuedDownload: Download,
  signal: AbortSignal
): Promise<DownloadError | null> {
  const saveDownload = (download: Download): void => {
    if (!signal.aborted) saveDownloads(context.recordsDatabase, [download]);
  };
  const download: Download = { ...queuedDownload, state: 'downloading' };
  saveDownload(download);
  try {
    const bytes = await transferWithRetries(context, download, signal);
    saveDownload({ ...download, state: 'done', progress: 1, bytes });
    return null;
  } catch {
    const error = await diagnoseFailure(context);
    saveDownload(markFailed(download, error));
    return signal.aborted ? null : error;
  }
}

/** Runs one download at a time, because the audio provider throttles bulk requests. */
async function processQueue(context: DownloadContext): Promise<void> {
  if (useDownloadStore.getState().controller) return;

  let failureCount = 0;
  for (let download = getNextDownload(); download; download = getNextDownload()) {
    const controller = new AbortController();
    useDownloadStore.setState({ controller });
    const error = await runDownload(context, download, controller.signal);
    failureCount = error ? failureCount + 1 : 0;
    // Sizes are estimates, so the space can run out although the initial check passed.
    if (context.fileStorage.getFreeBytes() < reservedBytes)
      failPendingDownloads(context, 'storage');
    else if (error === 'offline') failPendingDownloads(context, 'offline');
    else if (failureCount === maxConsecutiveFailures) failPendingDownloads(context, 'provider');
  }
  useDownloadStore.setState({ controller: null });
}

function createQueuedDownload(target: DownloadTarget, id: string): Download {
  const localPath = target.kind === 'audio' ? getAudioPath(target) : '';
  return { ...target, id, state: 'queued', progress: 0, localPath, bytes: 0, error: null };
}

/** Queues the targets that are neither done nor pending, if the network and free space allow it. */
export async function enqueueDownloads(
  context: DownloadContext,
  targets: readonly DownloadTarget[]
): Promise<EnqueueResult> {
  if (!(await context.network.isOnline())) return { kind: 'offline' };

  const downloads = targets.flatMap((target) => {
    const [existing] = findDownloads([target]);
    if (existing && existing.state !== 'failed') return [];
    return createQueuedDownload(target, existing?.id ?? context.createId());
  });
  const requiredBytes = estimateBytes([...getPendingDownloads(), ...downloads]) + reservedBytes;
  const freeBytes = context.fileStorage.getFreeBytes();
  if (freeBytes < requiredBytes) return { kind: 'insufficientSpace', requiredBytes, freeBytes };

  saveDownloads(context.recordsDatabase, downloads);
  void processQueue(context);
  return { kind: 'queued' };
}
