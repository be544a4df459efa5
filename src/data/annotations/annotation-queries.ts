import type { SqlExecutor } from '@/lib/database/database';
import { getChapterRange } from '@/lib/scripture/reference';
import type { ChapterReference, VerseRange } from '@/lib/scripture/reference';

import { parseFavoriteRow } from './annotation';
import type { FavoriteRow, Highlight, Note } from './annotation';
import type { ChapterAnnotations } from './chapter-annotations';

interface AnnotationRows {
  highlights: Highlight;
  favorites: FavoriteRow;
  notes: Note;
}

type AnnotationTable = keyof AnnotationRows;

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

export async function getChapterAnnotations(
  database: SqlExecutor,
  reference: ChapterReference
): Promise<ChapterAnnotations> {
  const range = getChapterRange(reference);
  const [highlights, favoriteRows, notes] = await Promise.all([
    getOverlappingRows(database, 'highlights', range),
    getOverlappingRows(database, 'favorites', range),
    getOverlappingRows(database, 'notes', range),
  ]);
  return { highlights, favorites: favoriteRows.map(parseFavoriteRow), notes };
}
