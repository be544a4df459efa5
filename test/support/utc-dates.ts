const dayDurationMs = 24 * 60 * 60 * 1000;

/** Returns consecutive dates by UTC arithmetic, which is independent of the local time zone. */
export function listUtcDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.parse(startDate) + index * dayDurationMs).toISOString().slice(0, 10)
  );
}
