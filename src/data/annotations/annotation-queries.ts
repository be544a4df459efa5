import type { SqlExecutor } from '@/lib/database/database';
import type { ChapterReference, VerseRange } from '@/lib/scripture/reference';

import type { FavoriteRow, Highlight, Note } from './annotation';
import type { ChapterAnnotations } from './chapter-annotations';

interface AnnotationRows {
  highlights: Highlight;
  favorites: FavoriteRow;
  notes: Note;
}

type AnnotationTable = keyof AnnotationRows;

type ChapterAnnotationRow =
  | (Highlight & { kind: 'highlight' })
  | (VerseRange & { kind: 'favorite' })
  | (Note & { kind: 'note' });

const commonColumns = 'id, book, chapter, verseStart, verseEnd';

export const annotationTables: readonly AnnotationTable[] = ['highlights', 'favorites', 'notes'];

export function getOverlappingRows<Table extends AnnotationTable>(
  database: SqlExecutor,
  table: Table,
  { book, chapter, verseStart, verseEnd }: VerseRange
): Promise<AnnotationRows[Table][]> {
  return database.getAll(
    `SELECT * FROM ${table}
     WHERE book = ? AND chapter = ? AND verseStart <= ? AND verseEnd >= ?
     ORDER BY verseStart, verseEnd`,
    [book, chapter, verseEnd, verseStart]
  );
}

export function getAnnotationRow<Table extends AnnotationTable>(
  database: SqlExecutor,
  table: Table,
  id: string
): Promise<AnnotationRows[Table] | null> {
  return database.getFirst(`SELECT * FROM ${table} WHERE id = ?`, [id]);
}

export function deleteAnnotations(
  database: SqlExecutor,
  table: AnnotationTable,
  annotations: readonly { id: string }[]
): Promise<void> {
  return database.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(annotations.map(({ id }) => id)),
  ]);
}

/** One statement reads all three tables, because each statement costs four native calls. */
export async function getChapterAnnotations(
  database: SqlExecutor,
  { book, chapter }: ChapterReference
): Promise<ChapterAnnotations> {
  const rows = await database.getAll<ChapterAnnotationRow>(
    `SELECT * FROM (
       SELECT 'highlight' AS kind, ${commonColumns}, updatedAt, color, NULL AS text FROM highlights
       UNION ALL SELECT 'favorite', ${commonColumns}, NULL, NULL, NULL FROM favorites
       UNION ALL SELECT 'note', ${commonColumns}, updatedAt, NULL, text FROM notes
     )
     WHERE book = ? AND chapter = ? ORDER BY verseStart, verseEnd`,
    [book, chapter]
  );
  return {
    highlights: rows.filter((row) => row.kind === 'highlight'),
    favorites: rows.filter((row) => row.kind === 'favorite'),
    notes: rows.filter((row) => row.kind === 'note'),
  };
}
