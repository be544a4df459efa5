import { hasOverlap, isSameRange } from '@/lib/scripture/range-rules';
import { containsVerse } from '@/lib/scripture/reference';
import type { VerseRange } from '@/lib/scripture/reference';

import type { Highlight, HighlightColor, Note } from './annotation';

export interface ChapterAnnotations {
  highlights: Highlight[];
  favorites: VerseRange[];
  notes: Note[];
}

/** Returns null if no verse of `range` is highlighted, and `mixed` if its verses differ. */
export function getRangeColor(
  highlights: readonly Highlight[],
  range: VerseRange
): HighlightColor | 'mixed' | null {
  const getVerseColor = (verse: number): HighlightColor | null => {
    const reference = { ...range, verse };
    return highlights.find((highlight) => containsVerse(highlight, reference))?.color ?? null;
  };

  const firstColor = getVerseColor(range.verseStart);
  for (let verse = range.verseStart + 1; verse <= range.verseEnd; verse++) {
    if (getVerseColor(verse) !== firstColor) return 'mixed';
  }
  return firstColor;
}

/** Only the exact range counts, so that a verse and the passage around it can both be favourites. */
export function isFavoriteRange(favorites: readonly VerseRange[], range: VerseRange): boolean {
  return favorites.some((favorite) => isSameRange(favorite, range));
}

export function getRangeNotes(notes: readonly Note[], range: VerseRange): Note[] {
  return notes.filter((note) => hasOverlap(note, range));
}

/** A note is marked once, after its last verse. */
export function hasNoteMarker(notes: readonly Note[], range: VerseRange): boolean {
  return getRangeNotes(notes, range).some((note) => note.verseEnd <= range.verseEnd);
}
