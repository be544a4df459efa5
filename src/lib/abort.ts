const abortMessage = 'operation aborted by its signal';

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error(abortMessage);
}

/** Rejects as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const handleAbort = (): void => {
      clearTimeout(timer);
      reject(new Error(abortMessage));
    };
    const timer = setTimeout(() => {
      signal.removeEventListener('abort', handleAbort);
      resolve();
    }, delayMs);
    signal.addEventListener('abort', handleAbort);
  });
}
