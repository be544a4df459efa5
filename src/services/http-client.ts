import { Semaphore } from 'async-mutex';

import { throwIfAborted } from '@/lib/abort';

import type { FileStorage } from './file-storage';

export interface TransferOptions {
  signal: AbortSignal;
  /** `progress` is between 0 and 1. */
  onProgress: (progress: number) => void;
}

/** Both requests reject on a status other than 2xx, a timeout, an abort or a truncated body. */
export interface HttpClient {
  headers: Record<string, string>;
  getText: (url: string, signal?: AbortSignal) => Promise<string>;
  downloadFile: (url: string, path: string, options: TransferOptions) => Promise<void>;
}

interface HttpClientOptions {
  userAgent: string;
  fileStorage: FileStorage;
  /** The limit on a whole text request, and on the interval between the chunks of a download. */
  timeoutMs?: number;
}

// FHL answers eight concurrent requests with status 503.
const maxConcurrentRequests = 4;

async function runWithTimeout<Result>(
  timeoutMs: number,
  callerSignal: AbortSignal | undefined,
  sendRequest: (signal: AbortSignal, restartTimer: () => void) => Promise<Result>
): Promise<Result> {
  if (callerSignal) throwIfAborted(callerSignal);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);
  const restartTimer = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, timeoutMs);
  };
  // Settles the result even if the native request never reports its cancellation.
  const cancellation = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () => {
      const cause = callerSignal?.aborted ? 'was aborted' : `timed out after ${timeoutMs} ms`;
      reject(new Error(`request ${cause}`));
    });
  });

  callerSignal?.addEventListener('abort', abortRequest);
  try {
    return await Promise.race([cancellation, sendRequest(controller.signal, restartTimer)]);
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortRequest);
  }
}

export function createHttpClient({
  userAgent,
  fileStorage,
  timeoutMs = 15_000,
}: HttpClientOptions): HttpClient {
  const headers = { 'User-Agent': userAgent };
  const semaphore = new Semaphore(maxConcurrentRequests);

  const fetchText = async (url: string, signal: AbortSignal): Promise<string> => {
    const response = await fetch(url, { headers, signal, credentials: 'omit' });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    return response.text();
  };

  return {
    headers,

    getText: (url, callerSignal) =>
      semaphore.runExclusive(() =>
        runWithTimeout(timeoutMs, callerSignal, (signal) => fetchText(url, signal))
      ),

    async downloadFile(url, path, options) {
      let expectedBytes = 0;
      await runWithTimeout(timeoutMs, options.signal, (signal, restartTimer) =>
        fileStorage.download(url, path, {
          headers,
          signal,
          onProgress({ bytesWritten, totalBytes }) {
            restartTimer();
            // totalBytes is -1 without Content-Length, and the file's own size in the last event.
            expectedBytes = Math.max(expectedBytes, totalBytes);
            if (expectedBytes > 0) options.onProgress(Math.min(bytesWritten / expectedBytes, 1));
          },
        })
      );
      const receivedBytes = fileStorage.getSize(path);
      if (receivedBytes < expectedBytes) {
        throw new Error(`GET ${url} returned ${receivedBytes} of ${expectedBytes} bytes`);
      }
    },
  };
}
