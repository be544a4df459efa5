import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import type { Verse } from '@/data/scripture/verse';
import { getRangeVerses } from '@/data/scripture/verse-queries';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import type { Devotional, DevotionalSummary } from './devotional';
import { getDevotionalDay } from './devotional-day';
import { getDevotional, getDevotionalSummaries } from './devotional-queries';

export interface DevotionalWithVerses extends Devotional {
  verses: Verse[];
}

export function useDevotional(date: CalendarDate): UseQueryResult<DevotionalWithVerses> {
  const { scriptureDatabase } = useServices();
  const { language, script } = useLocale();
  const day = getDevotionalDay(date);
  return useQuery({
    queryKey: ['scripture', 'devotional', language, script, day],
    async queryFn() {
      const devotional = await getDevotional(scriptureDatabase, language, day);
      const verses = await getRangeVerses(scriptureDatabase, devotional.passage, script);
      return { ...devotional, verses };
    },
  });
}

export function useDevotionalSummaries(): UseQueryResult<Map<number, DevotionalSummary>> {
  const { scriptureDatabase } = useServices();
  const { language } = useLocale();
  return useQuery({
    queryKey: ['scripture', 'devotionalSummaries', language],
    queryFn: () => getDevotionalSummaries(scriptureDatabase, language),
  });
}
