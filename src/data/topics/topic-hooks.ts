import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import { joinVerseText } from '@/data/scripture/verse';
import { getVersesByRange } from '@/data/scripture/verse-queries';
import { createQuotation } from '@/lib/scripture/quotation';
import type { VerseRange } from '@/lib/scripture/reference';

import type { ProphecyGroup } from './prophecy';
import type { TopicGroup } from './topic';
import { getProphecyGroups, getTopicGroups } from './topic-queries';

export function useTopicGroups({ isEnabled = true } = {}): UseQueryResult<TopicGroup[]> {
  const { scriptureDatabase } = useServices();
  const { language } = useLocale();
  return useQuery({
    queryKey: ['scripture', 'topicGroups', language],
    queryFn: () => getTopicGroups(scriptureDatabase, language),
    enabled: isEnabled,
  });
}

export function useProphecyGroups(): UseQueryResult<ProphecyGroup[]> {
  const { scriptureDatabase } = useServices();
  const { language } = useLocale();
  return useQuery({
    queryKey: ['scripture', 'prophecyGroups', language],
    queryFn: () => getProphecyGroups(scriptureDatabase, language),
  });
}

/** Returns the text of each range, at the index of that range. */
export function useQuotations(ranges: readonly VerseRange[]): UseQueryResult<string[]> {
  const { scriptureDatabase } = useServices();
  const { script } = useLocale();
  return useQuery({
    queryKey: ['scripture', 'quotations', script, ranges],
    async queryFn() {
      const versesByRange = await getVersesByRange(scriptureDatabase, ranges, script);
      return versesByRange.map((verses) => createQuotation(joinVerseText(verses)));
    },
  });
}
