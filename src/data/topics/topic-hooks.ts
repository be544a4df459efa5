import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';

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
