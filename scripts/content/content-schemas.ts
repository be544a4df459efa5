import { z } from 'zod';

import { parseReference } from '@/lib/scripture/parse-reference';
import { verseRangeSchema } from '@/lib/scripture/reference';
import type { VerseRange } from '@/lib/scripture/reference';

const textSchema = z.string().trim().min(1);
const idSchema = z.string().regex(/^[a-z]+(-[a-z]+)*$/);
const bilingualTextSchema = z.strictObject({ zh: textSchema, en: textSchema });

/** A reference such as `Ps 23:1-4`. */
const rangeTextSchema = z.string().transform((text, context): VerseRange => {
  const reference = parseReference(text);
  if (reference.kind === 'range') return verseRangeSchema.parse(reference);
  context.addIssue(`Expected a verse range, received "${text}" (${reference.kind})`);
  return z.NEVER;
});

const devotionalTextSchema = z.strictObject({
  title: textSchema,
  reflection: textSchema,
  questions: z.array(textSchema).min(2).max(3),
  prayer: textSchema,
  practice: textSchema,
});

/** content/devotionals/01.json to 12.json. */
export const monthFileSchema = z.strictObject({
  theme: bilingualTextSchema,
  days: z.array(
    z.strictObject({
      day: z.int().min(1).max(365),
      passage: verseRangeSchema,
      keyVerse: z.int().positive(),
      zh: devotionalTextSchema,
      en: devotionalTextSchema,
    })
  ),
});

/** content/topics.json. */
export const topicsFileSchema = z.array(
  z.strictObject({
    id: idSchema,
    title: bilingualTextSchema,
    topics: z.array(
      z.strictObject({
        id: idSchema,
        title: bilingualTextSchema,
        introduction: bilingualTextSchema,
        passages: z.array(rangeTextSchema),
      })
    ),
  })
);

/** content/prophecies.json. */
export const propheciesFileSchema = z.array(
  z.strictObject({
    id: idSchema,
    title: bilingualTextSchema,
    prophecies: z.array(
      z.strictObject({
        id: idSchema,
        title: bilingualTextSchema,
        oldTestament: rangeTextSchema,
        newTestament: rangeTextSchema,
      })
    ),
  })
);

/** content/traditional-corrections.json: each key is incorrect OpenCC output, mapped to its fix. */
export const correctionsFileSchema = z.record(textSchema, textSchema);

export type BilingualText = z.infer<typeof bilingualTextSchema>;
export type DevotionalText = z.infer<typeof devotionalTextSchema>;
export type MonthFile = z.infer<typeof monthFileSchema>;
export type TopicsFile = z.infer<typeof topicsFileSchema>;
export type PropheciesFile = z.infer<typeof propheciesFileSchema>;
export type Corrections = z.infer<typeof correctionsFileSchema>;
