import { waitForDelay } from '@/lib/abort';

export const transferDurationMs = 1000;

/** Reports 50% halfway through `transferDurationMs`, and leaves a partial file if it rejects. */
export async function simulateTransfer(fileStorage, path, { signal, onProgress }, isFailing) {
  await waitForDelay(transferDurationMs / 2, signal);
  fileStorage.files.set(path, new Uint8Array(50_000));
  onProgress(0.5);
  await waitForDelay(transferDurationMs / 2, signal);
  if (isFailing) throw new Error('injected transfer failure');
  fileStorage.files.set(path, new Uint8Array(100_000));
  onProgress(1);
}
