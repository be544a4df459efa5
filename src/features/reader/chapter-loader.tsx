import type { ComponentProps, ReactNode } from 'react';

import { QueryContent } from '@/components/query-content';

import { ChapterSwipe } from './chapter-swipe';
import { ChapterView } from './chapter-view';
import { useChapterContent } from './use-chapter-content';
import type { ReaderLocation } from './use-reader-location';

interface ChapterLoaderProps extends Omit<ComponentProps<typeof ChapterView>, 'content'> {
  location: ReaderLocation;
}

/** Owns the chapter's queries, so that their results do not render the header or the index pane. */
export function ChapterLoader({ location, ...viewProps }: ChapterLoaderProps): ReactNode {
  const contentQuery = useChapterContent(location);
  return (
    <QueryContent query={contentQuery}>
      {(content) => (
        <ChapterSwipe reference={content.location.position} onOpenChapter={viewProps.onOpenChapter}>
          <ChapterView key={content.location.key} {...viewProps} content={content} />
        </ChapterSwipe>
      )}
    </QueryContent>
  );
}
