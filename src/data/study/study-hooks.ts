import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import type { VerseReference } from '@/lib/scripture/reference';
import type { StrongsNumber } from '@/lib/study/strongs-number';
import type { Commentary, DictionaryEntry, StudyRequest, WordAnalysis } from '@/services/study-api';

export class OfflineError extends Error {}

/** A request is aborted when no tab shows it, so that it does not delay the next one. */
function useStudyQuery<Key, Result>(
  name: string,
  key: Key,
  sendRequest: StudyRequest<Key, Result>
): UseQueryResult<Result | null> {
  const { network } = useServices();
  const { script } = useLocale();
  return useQuery({
    queryKey: ['study', name, key, script],
    async queryFn({ signal }) {
      if (!(await network.isOnline())) throw new OfflineError('network.isOnline() is false');
      return sendRequest(key, { script, signal });
    },
  });
}

export function useWordAnalysis(reference: VerseReference): UseQueryResult<WordAnalysis | null> {
  return useStudyQuery('words', reference, useServices().studyApi.getWordAnalysis);
}

export function useDictionaryEntry(
  strongsNumber: StrongsNumber
): UseQueryResult<DictionaryEntry | null> {
  return useStudyQuery('dictionary', strongsNumber, useServices().studyApi.getDictionaryEntry);
}

export function useCommentary(reference: VerseReference): UseQueryResult<Commentary | null> {
  return useStudyQuery('commentary', reference, useServices().studyApi.getCommentary);
}
