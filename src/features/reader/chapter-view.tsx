import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { ReactNode } from 'react';

import type { DisplayMode } from '@/data/reading/display-mode';
import { useUpdateReadingState } from '@/data/reading/reading-store';
import { isSameChapter } from '@/lib/scripture/reference';
import type { ChapterReference, VerseRange } from '@/lib/scripture/reference';

import { ActionBar } from './action-bar';
import { ChapterList } from './chapter-list';
import type { ChapterContent } from './use-chapter-content';
import { useScrollAnchor } from './use-scroll-anchor';
import { useSelection } from './use-selection';

interface ChapterViewProps {
  content: ChapterContent;
  mode: DisplayMode;
  planPassage?: VerseRange;
  bottomInset: number;
  onOpenChapter: (reference: ChapterReference) => void;
  onOpenNotes: (range: VerseRange) => void;
  onStudy: (range: VerseRange) => void;
}

/** One visit to a chapter, with its scroll position and selection. Key it by `location.key`. */
export function ChapterView({
  content,
  mode,
  planPassage,
  bottomInset,
  onStudy,
  ...listCallbacks
}: ChapterViewProps): ReactNode {
  const { position } = content.location;
  const updateReadingState = useUpdateReadingState();
  const { selectedRange, toggleVerse, clearSelection } = useSelection();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const obscuredHeight = selectedRange ? actionBarHeight : 0;

  const rows = useMemo(
    () => content.rows.filter((row) => mode !== 'chinese' || row.chinese),
    [content.rows, mode]
  );
  const findRowIndex = (verse: number): number => rows.findIndex((row) => row.verseEnd >= verse);

  useEffect(() => updateReadingState({ lastPosition: position }), [updateReadingState, position]);

  const { listProps, handleTouch, revealRow } = useScrollAnchor(
    findRowIndex(position.verse),
    ({ book, chapter, verse, chinese }) => {
      if (chinese) updateReadingState({ lastPosition: { book, chapter, verse } });
    }
  );

  const revealSelection = useEffectEvent((height: number) => {
    if (selectedRange) revealRow(findRowIndex(selectedRange.verseEnd), height);
  });
  useEffect(() => revealSelection(obscuredHeight), [obscuredHeight]);

  const handleVersePress = useCallback(
    (range: VerseRange) => {
      handleTouch();
      toggleVerse(range);
    },
    [handleTouch, toggleVerse]
  );

  return (
    <>
      <ChapterList
        {...content}
        {...listCallbacks}
        rows={rows}
        mode={mode}
        selectedRange={selectedRange}
        planPassage={planPassage && isSameChapter(planPassage, position) ? planPassage : null}
        bottomInset={Math.max(bottomInset, obscuredHeight)}
        scrollProps={listProps}
        onPressVerse={handleVersePress}
      />
      {selectedRange && (
        <ActionBar
          selection={{ range: selectedRange, rows, mode }}
          annotations={content.annotations}
          onHeightChange={setActionBarHeight}
          onStudy={onStudy}
          onClose={clearSelection}
        />
      )}
    </>
  );
}
