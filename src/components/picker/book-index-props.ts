import type { ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Testament } from '@/lib/scripture/books';

/** The props of `BookGrid` and `BookList`, whose rows are direct children of a scroll view. */
export interface BookIndexProps {
  testament: Testament;
  expandedBook: number | null;
  renderChapters: (book: number, width: number) => ReactNode;
  onToggleBook: (book: number) => void;
  /** Receives the layout of the expanded book together with its chapters. */
  onExpandedLayout: (event: LayoutChangeEvent) => void;
}
