import { FlashList } from '@shopify/flash-list';
import type { ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasNoteMarker } from '@/data/annotations/chapter-annotations';
import type { AlignedVerse } from '@/data/english/alignment';
import type { DisplayMode } from '@/data/reading/display-mode';
import { useReadingState } from '@/data/reading/reading-store';
import { getVerseRange } from '@/data/scripture/verse';
import { hasOverlap } from '@/lib/scripture/range-rules';
import type { ChapterReference, VerseRange } from '@/lib/scripture/reference';

import { ChapterFooter } from './chapter-footer';
import { ChapterHeading } from './chapter-heading';
import { PassageBoundary } from './passage-boundary';
import { getMaxRowWidth } from './reader-layout';
import type { ChapterContent } from './use-chapter-content';
import type { ScrollControls } from './use-scroll-anchor';
import { VerseRow } from './verse-row';

interface ChapterListProps extends ChapterContent {
  mode: DisplayMode;
  selectedRange: VerseRange | null;
  /** The passage that a plan assigns, if it is in this chapter. */
  planPassage: VerseRange | null;
  bottomInset: number;
  scrollProps: ScrollControls['listProps'];
  onPressVerse: (range: VerseRange) => void;
  onOpenNotes: (range: VerseRange) => void;
  onOpenChapter: (reference: ChapterReference) => void;
}

// VerseRow receives primitives and stable references only, so an unchanged row does not render.
function useRowRenderer(props: ChapterListProps): ListRenderItem<AlignedVerse> {
  const { annotations, mode, selectedRange, planPassage, onPressVerse, onOpenNotes } = props;
  const { markedRange } = props.location;
  const { t } = useTranslation(['reader', 'notes']);

  return useCallback(
    ({ item: row }) => {
      const range = getVerseRange(row);
      const coversRow = (other: VerseRange | null): boolean =>
        other !== null && hasOverlap(other, range);
      const isInPassage = planPassage !== null && coversRow(planPassage);

      return (
        <>
          {isInPassage && row.verse <= planPassage.verseStart && <PassageBoundary edge="start" />}
          <VerseRow
            row={row}
            mode={mode}
            highlightColor={annotations.highlights.find(coversRow)?.color ?? null}
            isFavorite={annotations.favorites.some(coversRow)}
            hasNotes={hasNoteMarker(annotations.notes, range)}
            isSelected={coversRow(selectedRange)}
            isMarked={coversRow(markedRange)}
            isDimmed={planPassage !== null && !isInPassage}
            t={t}
            onSelect={onPressVerse}
            onOpenNotes={onOpenNotes}
          />
          {isInPassage && row.verseEnd >= planPassage.verseEnd && <PassageBoundary edge="end" />}
        </>
      );
    },
    [annotations, mode, selectedRange, markedRange, planPassage, t, onPressVerse, onOpenNotes]
  );
}

// Memoized, because FlashList measures every row of the chapter on each render.
export const ChapterList = memo(function ChapterList(props: ChapterListProps): ReactNode {
  const { location, rows, mode } = props;
  const renderRow = useRowRenderer(props);
  // As extraData, this makes FlashList measure the rows in the commit that resizes their text.
  const textMetrics = useReadingState(({ fontSize, lineSpacing }) => `${fontSize} ${lineSpacing}`);

  return (
    <FlashList
      {...props.scrollProps}
      testID="chapter-list"
      data={rows}
      extraData={textMetrics}
      keyExtractor={(row) => String(row.verse)}
      renderItem={renderRow}
      ListHeaderComponent={
        <ChapterHeading
          reference={location.position}
          psalmTitle={mode === 'english' ? null : rows[0]?.chinese?.title}
        />
      }
      ListFooterComponent={
        <ChapterFooter
          reference={location.position}
          maxWidth={getMaxRowWidth(mode)}
          bottomInset={props.bottomInset}
          onOpenChapter={props.onOpenChapter}
        />
      }
    />
  );
});
