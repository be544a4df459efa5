import { z } from 'zod';

import { chapterReferenceSchema } from '@/lib/scripture/reference';

export const playbackRates = [0.75, 1, 1.25, 1.5, 1.75, 2] as const;

/** A number is a duration in minutes. */
export const sleepTimers = ['off', 15, 30, 60, 'chapterEnd'] as const;

export type SleepTimer = (typeof sleepTimers)[number];

/** The part of the state that survives a restart. */
export const storedPlayerStateSchema = z.object({
  /** Null while the player is closed. */
  chapter: chapterReferenceSchema.nullable(),
  /** The chapters of a plan day. Null plays through the Bible. */
  queue: z.array(chapterReferenceSchema).nullable(),
  positionSeconds: z.number().nonnegative(),
  /** 0 until the chapter has loaded. */
  durationSeconds: z.number().nonnegative(),
  rate: z.literal(playbackRates),
  mode: z.enum(['continuous', 'loop']),
});

export type StoredPlayerState = z.infer<typeof storedPlayerStateSchema>;

export interface PlayerState extends StoredPlayerState {
  status: 'paused' | 'buffering' | 'playing' | 'offline' | 'failed';
  sleepTimer: SleepTimer;
  /** The time in epoch milliseconds at which a timer in minutes expires. */
  sleepDeadline: number | null;
  isSheetOpen: boolean;
}

export const noSleepTimer = { sleepTimer: 'off', sleepDeadline: null } as const;

export const initialPlayerState: PlayerState = {
  chapter: null,
  queue: null,
  positionSeconds: 0,
  durationSeconds: 0,
  rate: 1,
  mode: 'continuous',
  status: 'paused',
  ...noSleepTimer,
  isSheetOpen: false,
};
