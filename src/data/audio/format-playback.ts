/** 0:25, 14:32 */
export function formatDuration(durationSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationSeconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** 1.0×, 1.25× */
export function formatRate(rate: number): string {
  return `${Number.isInteger(rate) ? rate.toFixed(1) : rate}×`;
}
