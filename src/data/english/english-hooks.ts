import { useQuery } from '@tanstack/react-query';
import type { QueryClient, QueryKey, UseQueryResult } from '@tanstack/react-query';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import type { SqlExecutor } from '@/lib/database/database';
import type { ChapterReference, VerseRange } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';

import { selectRangeRows } from './alignment';
import type { AlignedVerse } from './alignment';
import { getAlignedChapter, isEnglishInstalled } from './english-queries';

const englishKey = ['scripture', 'english'];

export async function invalidateEnglishText(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: englishKey });
  // An inactive query would otherwise render its outdated rows once before it refetches.
  queryClient.removeQueries({ queryKey: englishKey, type: 'inactive' });
  await queryClient.invalidateQueries({ queryKey: englishKey });
}

/** Returns undefined until the first read completes. */
export function useIsEnglishInstalled(): boolean | undefined {
  const { scriptureDatabase } = useServices();
  return useQuery({
    queryKey: [...englishKey, 'isInstalled'],
    queryFn: () => isEnglishInstalled(scriptureDatabase),
  }).data;
}

export function createAlignedChapterQuery(
  database: SqlExecutor,
  { book, chapter }: ChapterReference,
  script: Script
): { queryKey: QueryKey; queryFn: () => Promise<AlignedVerse[]> } {
  return {
    queryKey: [...englishKey, 'chapter', script, book, chapter],
    queryFn: () => getAlignedChapter(database, { book, chapter }, script),
  };
}

export function useAlignedRange(range: VerseRange): UseQueryResult<AlignedVerse[]> {
  const { scriptureDatabase } = useServices();
  const { script } = useLocale();
  return useQuery({
    ...createAlignedChapterQuery(scriptureDatabase, range, script),
    select: (rows) => selectRangeRows(rows, range),
  });
}
