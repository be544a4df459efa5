import { z } from 'zod';

import type { Language } from '@/i18n/languages';
import type { SqlExecutor } from '@/lib/database/database';
import type { VerseRange } from '@/lib/scripture/reference';

import type { Devotional, DevotionalSummary } from './devotional';

type SummaryRow = Omit<DevotionalSummary, 'passage'> & VerseRange;
type DevotionalRow = Omit<Devotional, 'passage' | 'questions'> & VerseRange & { questions: string };

const questionsSchema = z.array(z.string());
const summaryColumns =
  'day, title, book, chapter, verse_start AS verseStart, verse_end AS verseEnd';

function parseSummaryRow({ day, title, ...passage }: SummaryRow): DevotionalSummary {
  return { day, title, passage };
}

export async function getDevotional(
  database: SqlExecutor,
  language: Language,
  day: number
): Promise<Devotional> {
  const row = await database.getFirst<DevotionalRow>(
    `SELECT ${summaryColumns}, theme, key_verse AS keyVerse, reflection, questions, prayer, practice
     FROM devotionals WHERE language = ? AND day = ?`,
    [language, day]
  );
  if (!row) throw new Error(`no devotional exists for language ${language} and day ${day}`);

  const { book, chapter, verseStart, verseEnd, questions, ...fields } = row;
  return {
    ...fields,
    passage: { book, chapter, verseStart, verseEnd },
    questions: questionsSchema.parse(JSON.parse(questions)),
  };
}

/** Returns the title and passage of every day, keyed by day. */
export async function getDevotionalSummaries(
  database: SqlExecutor,
  language: Language
): Promise<Map<number, DevotionalSummary>> {
  const rows = await database.getAll<SummaryRow>(
    `SELECT ${summaryColumns} FROM devotionals WHERE language = ? ORDER BY day`,
    [language]
  );
  return new Map(rows.map((row) => [row.day, parseSummaryRow(row)]));
}
