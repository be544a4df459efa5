import { Unzip, UnzipInflate } from 'fflate';

import type { VerseReference } from '@/lib/scripture/reference';

/** A verse of the World English Bible, in that translation's own numbering. */
export interface EnglishVerse extends VerseReference {
  text: string;
}

/** The publisher revises the archive often, so it is validated by structure and not by checksum. */
export const completeTextCounts = { bookCount: 66, chapterCount: 1189, verseCount: 31_000 };

export type TextCounts = typeof completeTextCounts;

export const textMemberName = 'engwebp_vpl.txt';

/** eBible.org's codes in canonical order. Eleven of them differ from USFM. */
export const bookCodes = `
  GEN EXO LEV NUM DEU JOS JDG RUT 1SA 2SA 1KI 2KI 1CH 2CH EZR NEH EST JOB PSA PRO ECC SOL
  ISA JER LAM EZE DAN HOS JOE AMO OBA JON MIC NAH HAB ZEP HAG ZEC MAL MAT MAR LUK JOH ACT
  ROM 1CO 2CO GAL EPH PHI COL 1TH 2TH 1TI 2TI TIT PHM HEB JAM 1PE 2PE 1JO 2JO 3JO JUD REV`
  .trim()
  .split(/\s+/);

// Inflates to about 70 kB, or 500 verses.
const compressedChunkBytes = 22_000;

const linePattern = /^(\w{3}) (\d+):(\d+) ?(.*)$/;

function* inflateText(archive: Uint8Array): Generator<string> {
  const decoder = new TextDecoder();
  const chunks: string[] = [];
  const unzip = new Unzip((member) => {
    if (member.name !== textMemberName) return;
    member.ondata = (error, bytes, isFinal) => {
      if (error) throw error;
      chunks.push(decoder.decode(bytes, { stream: !isFinal }));
    };
    member.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += compressedChunkBytes) {
    const endOffset = offset + compressedChunkBytes;
    unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
    yield chunks.splice(0).join('');
  }
}

function* splitLines(chunks: Iterable<string>): Generator<string[]> {
  let incompleteLine = '';
  for (const chunk of chunks) {
    const lines = (incompleteLine + chunk).split('\n');
    incompleteLine = lines.pop() ?? '';
    yield lines;
  }
  yield [incompleteLine];
}

function parseLine(line: string): EnglishVerse {
  const [, code = '', chapter, verse, text = ''] = linePattern.exec(line) ?? [];
  const book = bookCodes.indexOf(code) + 1;
  if (book === 0) {
    throw new Error(`line must match "CODE chapter:verse text", received "${line.slice(0, 40)}"`);
  }
  return { book, chapter: Number(chapter), verse: Number(verse), text };
}

function assertMinimumCount(name: keyof TextCounts, count: number, minimums: TextCounts): void {
  if (count < minimums[name]) {
    throw new Error(`${name} must be at least ${minimums[name]}, received ${count}`);
  }
}

/**
 * Inflates and parses one batch per iteration. The iteration throws if `archive` is malformed, or
 * after the last batch if the text has fewer books, chapters or verses than `minimumCounts`.
 */
export function* parseEnglishArchive(
  archive: Uint8Array,
  minimumCounts: TextCounts
): Generator<EnglishVerse[]> {
  const books = new Set<number>();
  const chapters = new Set<string>();
  let verseCount = 0;

  for (const lines of splitLines(inflateText(archive))) {
    const verses = lines
      .map((line) => line.trim())
      .filter((line) => line !== '')
      .map(parseLine)
      .filter(({ text }) => text !== '');
    for (const { book, chapter } of verses) {
      books.add(book);
      chapters.add(`${book}:${chapter}`);
    }
    verseCount += verses.length;
    if (verses.length > 0) yield verses;
  }

  assertMinimumCount('bookCount', books.size, minimumCounts);
  assertMinimumCount('chapterCount', chapters.size, minimumCounts);
  assertMinimumCount('verseCount', verseCount, minimumCounts);
}
