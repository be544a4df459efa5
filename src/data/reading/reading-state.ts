import { z } from 'zod';

import { themeNames } from '@/constants/colors';
import { verseReferenceSchema } from '@/lib/scripture/reference';

export const fontSizeRange = { min: 14, max: 32, step: 1 };

export const lineSpacingRange = { min: 1.2, max: 2, step: 0.1 };

export const themePreferences = [...themeNames, 'system'] as const;

export const readingStateSchema = z.object({
  translationShown: z.enum(['cuv', 'web']),
  compareMode: z.enum(['off', 'verse', 'chapter']),
  /** The top visible verse. Unlike a scroll offset, it is independent of layout. */
  lastPosition: verseReferenceSchema,
  fontSize: z.int().min(fontSizeRange.min).max(fontSizeRange.max),
  lineSpacing: z.number().min(lineSpacingRange.min).max(lineSpacingRange.max),
  theme: z.enum(themePreferences),
});

export type ReadingState = z.infer<typeof readingStateSchema>;

export const defaultReadingState: ReadingState = {
  translationShown: 'cuv',
  compareMode: 'off',
  lastPosition: { book: 1, chapter: 1, verse: 1 },
  fontSize: 19,
  lineSpacing: 1.8,
  theme: 'system',
};
