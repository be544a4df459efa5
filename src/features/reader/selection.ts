import { isSameRange } from '@/lib/scripture/range-rules';
import type { VerseRange } from '@/lib/scripture/reference';

/** Returns the selection after a tap on `tapped`, which is one verse or one merged verse. */
export function updateSelection(
  selection: VerseRange | null,
  tapped: VerseRange
): VerseRange | null {
  if (!selection) return tapped;
  if (isSameRange(selection, tapped)) return null;

  const { verseStart, verseEnd } = tapped;
  if (verseStart === selection.verseStart) return { ...selection, verseStart: verseEnd + 1 };
  if (verseEnd === selection.verseEnd) return { ...selection, verseEnd: verseStart - 1 };
  if (verseStart < selection.verseStart) return { ...selection, verseStart };
  return { ...selection, verseEnd };
}
