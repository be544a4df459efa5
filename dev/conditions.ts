import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

export const conditionsSchema = z.object({
  /** How the stand-in providers respond. */
  network: z.enum(['online', 'offline', 'slow', 'failing']).default('online'),
  /** How the browser preview's notifier answers the permission request. */
  notifications: z.enum(['granted', 'denied']).default('granted'),
  /** Which statements on records.db fail. */
  storage: z.enum(['working', 'failingWrites', 'failingReads']).default('working'),
  /** The free space that the browser preview reports. */
  freeSpace: z.enum(['ample', 'low']).default('ample'),
  /** The sample records that start-up loads into an empty database. */
  sampleRecords: z.enum(['none', 'typical', 'tenYears']).default('none'),
});

export type Conditions = z.infer<typeof conditionsSchema>;

/** The simulated conditions that the stand-ins read. */
export const conditionsStore = createStore<Conditions>(() =>
  conditionsSchema.parse({ sampleRecords: process.env.EXPO_PUBLIC_SAMPLE_RECORDS })
);
