import { z } from 'zod';

import { recordIdSchema } from '@/lib/database/record-id';
import { calendarDateSchema } from '@/lib/dates/calendar-date';
import { timestampSchema } from '@/lib/dates/timestamp';
import { verseRangeSchema } from '@/lib/scripture/reference';

export const highlightColors = ['yellow', 'green', 'blue', 'pink', 'purple'] as const;

export type HighlightColor = (typeof highlightColors)[number];

export const maxMemoryBox = 5;

export const highlightSchema = verseRangeSchema.safeExtend({
  id: recordIdSchema,
  color: z.enum(highlightColors),
  updatedAt: timestampSchema,
});

export const favoriteSchema = verseRangeSchema.safeExtend({
  id: recordIdSchema,
  createdAt: timestampSchema,
  memory: z.boolean(),
  memoryBox: z.int().min(0).max(maxMemoryBox),
  nextReview: calendarDateSchema,
});

export const noteSchema = verseRangeSchema.safeExtend({
  id: recordIdSchema,
  text: z.string(),
  updatedAt: timestampSchema,
});

export type Highlight = z.infer<typeof highlightSchema>;
export type Favorite = z.infer<typeof favoriteSchema>;
export type Note = z.infer<typeof noteSchema>;

export type FavoriteRow = Omit<Favorite, 'memory'> & { memory: number };

export function parseFavoriteRow(row: FavoriteRow): Favorite {
  return { ...row, memory: row.memory === 1 };
}
