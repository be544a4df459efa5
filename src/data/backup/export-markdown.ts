import { getDevotionalSummaries } from '@/data/devotionals/devotional-queries';
import { joinVerseText } from '@/data/scripture/verse';
import { getVersesByRange } from '@/data/scripture/verse-queries';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/languages';
import { createReferenceFormatter } from '@/i18n/reference-formatter';
import { isBlankText } from '@/lib/blank-text';
import type { SqlExecutor } from '@/lib/database/database';
import { formatCalendarDate } from '@/lib/dates/format-date';
import { getTimestampDate } from '@/lib/dates/timestamp';
import type { VerseRange } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';

import { getJournalInDateOrder, getNotesInCanonicalOrder } from './backup-queries';

interface MarkdownSource {
  recordsDatabase: SqlExecutor;
  scriptureDatabase: SqlExecutor;
  language: Language;
  script: Script;
}

interface MarkdownEntry {
  heading: string;
  range: VerseRange;
  text: string;
}

/** Returns Markdown that renders as exactly `text`, line breaks and indentation included. */
export function escapeMarkdown(text: string): string {
  return text
    .trimEnd()
    .replace(/\r\n?/g, '\n')
    .replace(/[\\`*_[\]<>#|~&$]/g, '\\$&')
    .replace(/^[-+=]/gm, '\\$&')
    .replace(/^(\d+)([.)])/gm, '$1\\$2')
    .replace(/^[ \t]+/gm, (indentation) => '\u00A0'.repeat(indentation.length))
    .replace(/(.)\n(?=.)/g, '$1  \n');
}

async function getJournalEntries(source: MarkdownSource): Promise<MarkdownEntry[]> {
  const devotionals = await getDevotionalSummaries(source.scriptureDatabase, source.language);
  const rows = await getJournalInDateOrder(source.recordsDatabase);
  return rows.map(({ day, date, text }) => {
    const devotional = devotionals.get(day);
    if (!devotional) throw new Error(`no devotional has day ${day}`);
    const heading = `${formatCalendarDate(date, 'full', source.language)} · ${devotional.title}`;
    return { heading, range: devotional.passage, text };
  });
}

async function getNoteEntries({
  recordsDatabase,
  language,
  script,
}: MarkdownSource): Promise<MarkdownEntry[]> {
  const { formatRange } = createReferenceFormatter(language, script);
  const notes = await getNotesInCanonicalOrder(recordsDatabase);
  return notes.map((note) => {
    const date = formatCalendarDate(getTimestampDate(note.updatedAt), 'full', language);
    return { heading: `${formatRange(note)} · ${date}`, range: note, text: note.text };
  });
}

async function createSection(
  { scriptureDatabase, language, script }: MarkdownSource,
  title: string,
  allEntries: MarkdownEntry[]
): Promise<string[]> {
  const entries = allEntries.filter(({ text }) => !isBlankText(text));
  if (entries.length === 0) return [];

  const { formatRange } = createReferenceFormatter(language, script);
  const ranges = entries.map(({ range }) => range);
  const versesByRange = await getVersesByRange(scriptureDatabase, ranges, script);
  const blocks = entries.flatMap(({ heading, range, text }, index) => [
    `### ${heading}`,
    `> ${joinVerseText(versesByRange[index] ?? [])}（${formatRange(range)}）`,
    escapeMarkdown(text),
  ]);
  return [`## ${title}`, ...blocks];
}

/** Returns the journal in date order and the notes in canonical order, each with its verses. */
export async function exportMarkdown(source: MarkdownSource): Promise<string> {
  const t = i18n.getFixedT(source.language, 'backup');
  const blocks = [
    `# ${t('markdown.title')}`,
    t('markdown.source'),
    ...(await createSection(source, t('types.journal'), await getJournalEntries(source))),
    ...(await createSection(source, t('types.notes'), await getNoteEntries(source))),
  ];
  return `${blocks.join('\n\n')}\n`;
}
