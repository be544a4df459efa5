import type { z } from 'zod';

import { recordIdSchema } from '@/lib/database/record-id';
import { timestampSchema } from '@/lib/dates/timestamp';
import { chapterReferenceSchema } from '@/lib/scripture/reference';

export const maxHistoryItems = 200;

export const historyItemSchema = chapterReferenceSchema.safeExtend({
  id: recordIdSchema,
  openedAt: timestampSchema,
});

export type HistoryItem = z.infer<typeof historyItemSchema>;
