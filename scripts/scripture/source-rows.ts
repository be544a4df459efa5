import { z } from 'zod';

import type { VerseReference } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';

/** One numbered verse in both scripts, as published. */
export type SourceRow = VerseReference & Record<Script, string>;

const verseSchema = z.object({ verse: z.int(), text: z.string() });
const chapterSchema = z.object({ chapter: z.int(), verses: z.array(verseSchema) });
const bookSchema = z.object({ nr: z.int(), chapters: z.array(chapterSchema) });
const sourceFileSchema = z.object({ books: z.array(bookSchema) });

function parseSourceFile(data: Buffer): (VerseReference & { text: string })[] {
  const { books } = sourceFileSchema.parse(JSON.parse(data.toString()));
  return books.flatMap(({ nr: book, chapters }) =>
    chapters.flatMap(({ chapter, verses }) => verses.map((verse) => ({ book, chapter, ...verse })))
  );
}

export function parseSourceRows(files: Record<Script, Buffer>): SourceRow[] {
  const traditionalRows = parseSourceFile(files.traditional);
  return parseSourceFile(files.simplified).map(({ text, ...reference }, index) => {
    const traditionalRow = traditionalRows[index];
    if (!traditionalRow) throw new Error(`the traditional source has no row at index ${index}`);
    return { ...reference, simplified: text, traditional: traditionalRow.text };
  });
}
