import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import {
  createChapterAnnotationsQuery,
  useChapterAnnotations,
} from '@/data/annotations/annotation-hooks';
import type { ChapterAnnotations } from '@/data/annotations/chapter-annotations';
import type { AlignedVerse } from '@/data/english/alignment';
import { createAlignedChapterQuery } from '@/data/english/english-hooks';
import type { ChapterReference } from '@/lib/scripture/reference';

import type { ReaderLocation } from './use-reader-location';

export interface ChapterContent {
  location: ReaderLocation;
  rows: AlignedVerse[];
  annotations: ChapterAnnotations;
}

/** Reads a chapter and keeps it in the cache while the caller is mounted. */
export function useChapterQueries(
  reference: ChapterReference
): [UseQueryResult<AlignedVerse[]>, UseQueryResult<ChapterAnnotations>] {
  const { scriptureDatabase } = useServices();
  const { script } = useLocale();
  return [
    useQuery(createAlignedChapterQuery(scriptureDatabase, reference, script)),
    useChapterAnnotations(reference),
  ];
}

/** Like `useChapterQueries`, but the results do not render the caller. */
export function usePreloadChapter(reference: ChapterReference): void {
  const { recordsDatabase, scriptureDatabase } = useServices();
  const { script } = useLocale();
  useQuery({
    ...createAlignedChapterQuery(scriptureDatabase, reference, script),
    notifyOnChangeProps: [],
  });
  useQuery({
    ...createChapterAnnotationsQuery(recordsDatabase, reference),
    notifyOnChangeProps: [],
    // After a write it is refetched when it opens, so that it does not delay the visible chapter.
    enabled: (query) => query.state.data === undefined,
  });
}

/** `data` remains the previous chapter until both the text and the annotations have loaded. */
export function useChapterContent(location: ReaderLocation): {
  data: ChapterContent | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
} {
  const queries = useChapterQueries(location.position);
  const [{ data: rows }, { data: annotations }] = queries;
  const isError = queries.some((query) => query.isError);

  const content = useMemo(
    () => rows && annotations && { location, rows, annotations },
    [location, rows, annotations]
  );
  const [previousContent, setPreviousContent] = useState(content);
  if (content && content !== previousContent) setPreviousContent(content);

  return {
    data: isError ? content : (content ?? previousContent),
    isError,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
