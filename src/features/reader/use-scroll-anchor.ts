import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useState } from 'react';
import type { Ref } from 'react';

import type { AlignedVerse } from '@/data/english/alignment';

import { ScrollAnchor } from './scroll-anchor';
import type { RowBounds } from './scroll-anchor';

type VerseList = FlashListRef<AlignedVerse>;

export interface ScrollControls {
  listProps: Partial<FlashListProps<AlignedVerse>> & { ref: Ref<VerseList> };
  handleTouch: () => void;
  /** Scrolls the row clear of the bottom `obscuredHeight` points of the list. */
  revealRow: (index: number, obscuredHeight: number) => void;
}

// FlashList estimates the height of every row that it has not drawn, so its offsets are exact only
// if it draws the whole chapter (176 rows at most). It still draws the visible rows first.
const drawDistance = 1_000_000;

function getRowBounds(list: VerseList, index: number): RowBounds | null {
  const layout = list.getLayout(index);
  if (!layout) return null;
  const top = list.getFirstItemOffset() + layout.y;
  // The chapter heading belongs to the first row.
  return index === 0 ? { top: 0, height: top + layout.height } : { top, height: layout.height };
}

function createScrollControls(
  initialIndex: number,
  onTopRowChange: (row: AlignedVerse) => void
): ScrollControls {
  let list: VerseList | null = null;
  let needsAllRows = initialIndex > 0;
  let reportedIndex = initialIndex;
  const anchor = new ScrollAnchor(
    {
      getRowBounds: (index) => list && getRowBounds(list, index),
      scrollToOffset: (offset) => list?.scrollToOffset({ offset, animated: false }),
    },
    initialIndex
  );

  return {
    listProps: {
      ref(instance) {
        list = instance;
      },
      drawDistance,
      // FlashList's correction is a relative scroll, which a phone would add to the anchor's.
      maintainVisibleContentPosition: { disabled: true },
      onCommitLayoutEffect() {
        // scrollToIndex draws the remaining rows before the first frame, and then commits again.
        if (needsAllRows) void list?.scrollToIndex({ index: initialIndex, animated: false });
        else anchor.handleLayout();
        needsAllRows = false;
      },
      onContentSizeChange: () => anchor.retryRestore(),
      onScrollBeginDrag: () => anchor.handleTouch(),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const maxOffset = Math.max(0, contentSize.height - layoutMeasurement.height);
        anchor.handleScroll(contentOffset.y, maxOffset);

        const topRow = list?.props.data?.[anchor.rowIndex];
        if (topRow && anchor.rowIndex !== reportedIndex) onTopRowChange(topRow);
        reportedIndex = anchor.rowIndex;
      },
    },
    handleTouch: () => anchor.handleTouch(),
    revealRow(index, obscuredHeight) {
      const bounds = list && getRowBounds(list, index);
      if (!list || !bounds) return;
      const visibleHeight = list.getWindowSize().height - obscuredHeight;
      const offset = bounds.top - Math.max(0, visibleHeight - bounds.height);
      if (offset > anchor.scrollOffset) list.scrollToOffset({ offset, animated: true });
    },
  };
}

/** Connects a `ScrollAnchor` to a FlashList. Both arguments are read on mount only. */
export function useScrollAnchor(
  initialIndex: number,
  onTopRowChange: (row: AlignedVerse) => void
): ScrollControls {
  const [controls] = useState(() => createScrollControls(initialIndex, onTopRowChange));
  return controls;
}
