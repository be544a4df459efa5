import { z } from 'zod';

import { verseRangeSchema } from '@/lib/scripture/reference';

export const prophecySchema = z.object({
  id: z.string(),
  title: z.string(),
  oldTestament: verseRangeSchema,
  /** The passage that cites or fulfils `oldTestament`. */
  newTestament: verseRangeSchema,
});

export type Prophecy = z.infer<typeof prophecySchema>;

export interface ProphecyGroup {
  id: string;
  title: string;
  prophecies: Prophecy[];
}
