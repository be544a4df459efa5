import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import type { CalendarDate } from '@/lib/dates/calendar-date';

import type { Devotional, DevotionalSummary } from './devotional';
import { getDevotionalDay } from './devotional-day';
import { getDevotional, getDevotionalSummaries } from './devotional-queries';

export function useDevotional(date: CalendarDate): UseQueryResult<Devotional> {
  const { scriptureDatabase } = useServices();
  const { language } = useLocale();
  const day = getDevotionalDay(date);
  return useQuery({
    queryKey: ['scripture', 'devotional', language, day],
    queryFn: () => getDevotional(scriptureDatabase, language, day),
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
