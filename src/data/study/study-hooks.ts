import { useQuery } from '@tanstack/react-query';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import type { VerseReference } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';
import type { StrongsNumber } from '@/lib/study/strongs-number';
import type { Commentary, DictionaryEntry, StudyApi, WordAnalysis } from '@/services/study-api';

export class OfflineError extends Error {}

function useStudyQuery<Result>(
  queryKey: QueryKey,
  sendRequest: (studyApi: StudyApi, script: Script) => Promise<Result>
): UseQueryResult<Result> {
  const { studyApi, network } = useServices();
  const { script } = useLocale();
  return useQuery({
    queryKey: ['study', script, ...queryKey],
    async queryFn() {
      if (!(await network.isOnline())) throw new OfflineError('network.isOnline() is false');
      return sendRequest(studyApi, script);
    },
  });
}

export function useWordAnalysis(reference: VerseReference): UseQueryResult<WordAnalysis | null> {
  return useStudyQuery(['words', reference], (studyApi, script) =>
    studyApi.getWordAnalysis(reference, script)
  );
}

export function useDictionaryEntry(
  strongsNumber: StrongsNumber
): UseQueryResult<DictionaryEntry | null> {
  return useStudyQuery(['dictionary', strongsNumber], (studyApi, script) =>
    studyApi.getDictionaryEntry(strongsNumber, script)
  );
}

export function useCommentary(reference: VerseReference): UseQueryResult<Commentary | null> {
  return useStudyQuery(['commentary', reference], (studyApi, script) =>
    studyApi.getCommentary(reference, script)
  );
}
