import { z } from 'zod';

/** Normalizes to UTC with milliseconds, so that string order is chronological order. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

/** An instant as an ISO 8601 string in UTC. */
export type Timestamp = z.infer<typeof timestampSchema>;

export function getCurrentTimestamp(): Timestamp {
  return new Date().toISOString();
}
