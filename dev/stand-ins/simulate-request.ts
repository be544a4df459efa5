import { waitForDelay } from '@/lib/abort';
import type { TransferOptions } from '@/services/http-client';

import { conditionsStore } from '../conditions';

const chunkCount = 20;

async function simulateLatency(latencyMs: number, signal: AbortSignal): Promise<void> {
  const { network } = conditionsStore.getState();
  await waitForDelay(network === 'slow' ? latencyMs * 20 : latencyMs, signal);
  if (network === 'offline' || network === 'failing') {
    throw new Error(`the network condition is "${network}"`);
  }
}

/** Resolves or rejects as the current network condition dictates. */
export function simulateRequest(signal = new AbortController().signal): Promise<void> {
  return simulateLatency(250, signal);
}

/** Like `simulateRequest`, with progress. A change of the condition applies to the next chunk. */
export async function simulateTransfer({ signal, onProgress }: TransferOptions): Promise<void> {
  for (let chunkIndex = 1; chunkIndex <= chunkCount; chunkIndex += 1) {
    await simulateLatency(40, signal);
    onProgress(chunkIndex / chunkCount);
  }
}
