import { z } from 'zod';

import { getStoredValues, saveStoredValues } from '@/data/settings/settings-queries';
import type { SqlExecutor } from '@/lib/database/database';
import { calendarDateSchema } from '@/lib/dates/calendar-date';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import { suggestionKinds } from './suggestion';
import type { SuggestionKind } from './suggestion';

const storedValuesSchema = z.object({
  handledSuggestions: z
    .object({ date: calendarDateSchema, kinds: z.array(z.enum(suggestionKinds)) })
    .optional(),
});

/** Returns the kinds that the user opened or dismissed on `date`. */
export async function getHandledKinds(
  database: SqlExecutor,
  date: CalendarDate
): Promise<SuggestionKind[]> {
  const { handledSuggestions } = storedValuesSchema.parse(await getStoredValues(database));
  return handledSuggestions?.date === date ? handledSuggestions.kinds : [];
}

export async function addHandledKind(
  database: SqlExecutor,
  date: CalendarDate,
  kind: SuggestionKind
): Promise<void> {
  const kinds = [...(await getHandledKinds(database, date)), kind];
  await saveStoredValues(database, { handledSuggestions: { date, kinds } });
}
