const bytesPerMegabyte = 1_000_000;

/** Uses decimal units, as the storage settings of iOS and Android do: 4.3 MB, 158 MB, 5.6 GB. */
export function formatByteCount(byteCount: number): string {
  const megabytes = byteCount / bytesPerMegabyte;
  const [value, unit] = Math.round(megabytes) < 1000 ? [megabytes, 'MB'] : [megabytes / 1000, 'GB'];
  return `${Number(value.toFixed(value < 100 ? 1 : 0))}\u00A0${unit}`;
}
