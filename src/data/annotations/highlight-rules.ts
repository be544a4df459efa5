import type { ColorName } from '@/constants/colors';
import { hasOverlap } from '@/lib/scripture/range-rules';
import type { VerseRange } from '@/lib/scripture/reference';

import type { Highlight, HighlightColor } from './annotation';

export const highlightPaletteNames: Record<HighlightColor, ColorName> = {
  yellow: 'highlightYellow',
  green: 'highlightGreen',
  blue: 'highlightBlue',
  pink: 'highlightPink',
  purple: 'highlightPurple',
};

/** Returns the parts of `highlight` that lie outside `range`. The first part retains its id. */
export function splitHighlight(
  highlight: Highlight,
  range: VerseRange,
  createId: () => string
): Highlight[] {
  if (!hasOverlap(highlight, range)) return [highlight];

  const partBefore = { ...highlight, verseEnd: range.verseStart - 1 };
  const partAfter = { ...highlight, verseStart: range.verseEnd + 1 };
  return [partBefore, partAfter]
    .filter(({ verseStart, verseEnd }) => verseStart <= verseEnd)
    .map((part, index) => (index === 0 ? part : { ...part, id: createId() }));
}
