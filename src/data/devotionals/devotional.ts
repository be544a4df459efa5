import type { VerseRange } from '@/lib/scripture/reference';

export interface DevotionalSummary {
  /** The day of a non-leap year, from 1 to 365. */
  day: number;
  title: string;
  passage: VerseRange;
}

export interface Devotional extends DevotionalSummary {
  /** The theme of the day's month. */
  theme: string;
  /** A verse number within `passage`. */
  keyVerse: number;
  reflection: string;
  questions: string[];
  prayer: string;
  practice: string;
}
