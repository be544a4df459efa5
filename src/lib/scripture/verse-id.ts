import type { VerseRange, VerseReference } from './reference';
import verseCounts from './verse-counts.json';

function buildChapterOffsets(): number[][] {
  let totalVerseCount = 0;
  return verseCounts.map((chapters) =>
    chapters.map((verseCount) => {
      totalVerseCount += verseCount;
      return totalVerseCount - verseCount;
    })
  );
}

const chapterOffsets = buildChapterOffsets();

/** Returns `verses.id` of a Chinese verse: its canonical ordinal, from 1 for Genesis 1:1. */
export function getVerseId({ book, chapter, verse }: VerseReference): number {
  const offset = chapterOffsets[book - 1]?.[chapter - 1];
  if (offset === undefined) throw new RangeError(`book ${book} has no chapter ${chapter}`);
  return offset + verse;
}

export function listVerseIds({ book, chapter, verseStart, verseEnd }: VerseRange): number[] {
  const firstId = getVerseId({ book, chapter, verse: verseStart });
  return Array.from({ length: verseEnd - verseStart + 1 }, (_, offset) => firstId + offset);
}
