import verseCounts from './verse-counts.json';

/** Returns 0 if `book` does not exist. */
export function getChapterCount(book: number): number {
  return verseCounts[book - 1]?.length ?? 0;
}

/** Returns the last verse number in the Chinese Union Version, or 0 if `chapter` does not exist. */
export function getVerseCount(book: number, chapter: number): number {
  return verseCounts[book - 1]?.[chapter - 1] ?? 0;
}
