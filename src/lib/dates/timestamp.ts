import { z } from 'zod';

export const timestampSchema = z.iso.datetime();

/** An instant as an ISO 8601 string in UTC. */
export type Timestamp = z.infer<typeof timestampSchema>;

export function getCurrentTimestamp(): Timestamp {
  return new Date().toISOString();
}
