import type { ChapterReference, VerseRange } from './reference';

export function getChapterKey({ book, chapter }: ChapterReference): string {
  return `${book}:${chapter}`;
}

export function getRangeKey(range: VerseRange): string {
  return `${getChapterKey(range)}:${range.verseStart}-${range.verseEnd}`;
}
