import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import type { VerseRange } from '@/lib/scripture/reference';

import type { Verse } from './verse';
import { getQuotations, getRangeVerses } from './verse-queries';

export function useRangeVerses(range: VerseRange): UseQueryResult<Verse[]> {
  const { scriptureDatabase } = useServices();
  const { script } = useLocale();
  const { book, chapter, verseStart, verseEnd } = range;
  return useQuery({
    queryKey: ['scripture', 'range', script, book, chapter, verseStart, verseEnd],
    queryFn: () => getRangeVerses(scriptureDatabase, range, script),
  });
}

/** Returns the text of each range, at the index of that range. */
export function useQuotations(ranges: readonly VerseRange[]): UseQueryResult<string[]> {
  const { scriptureDatabase } = useServices();
  const { script } = useLocale();
  return useQuery({
    queryKey: ['scripture', 'quotations', script, ranges],
    queryFn: () => getQuotations(scriptureDatabase, ranges, script),
  });
}
