import type { Verse } from '@/data/scripture/verse';
import { psalmsBook } from '@/lib/scripture/books';
import { formatVerse } from '@/lib/scripture/format-reference';
import type { VerseReference } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';

import type { SourceRow } from './source-rows';

type TitledText = Pick<Verse, 'title' | 'text'>;

export type CleanVerse = VerseReference & { verseEnd: number } & Record<Script, TitledText>;

const mergedVersePlaceholders = new Set(['a', '并入上节', '併入上節']);

/** The simplified source has 着 for 著 in these verses only; 按着名 in John 10:3 is correct. */
const misconvertedVerses = new Set([
  '1 Chronicles 8:28',
  '1 Chronicles 9:34',
  '1 Chronicles 12:30',
  'Ecclesiastes 12:12',
  'Amos 6:1',
]);

// Leviticus 19:10 has 你―们 for ―你们.
const misplacedDashPattern = /你([―─])(?=[们們])/;

// The title of Psalm 120 has nested brackets, and that of Psalm 101 has its full stop outside.
const psalmTitlePattern = /^（((?:[^（）]|（[^（）]*）)+?)。?）。?/;

function removeArtifacts(text: string): string {
  return text.replace(/\s/g, '').replace(/&lt;WAHb&gt;|[］﹞]/g, '');
}

function cleanText(text: string): string {
  return removeArtifacts(text)
    .replace(/[・．•‧]/g, '·')
    .replace(/\.{3,}/g, '……')
    .replace(misplacedDashPattern, '$1你');
}

function correctSimplifiedSpelling(text: string, reference: VerseReference): string {
  const modernText = text
    .replace(/甚么/g, '什么')
    .replace(/彷佛/g, '仿佛')
    .replace(/大麻疯/g, '大麻风')
    .replace(/([锻精])链/g, '$1炼')
    .replace(/銹/g, '锈')
    .replace(/硷/g, '碱')
    .replace(/了望(?=[楼台])/g, '瞭望');
  return misconvertedVerses.has(formatVerse(reference, 'english'))
    ? modernText.replace(/着(?=[名书])/, '著')
    : modernText;
}

function splitPsalmTitle(text: string, { book, verse }: VerseReference): TitledText {
  const match = book === psalmsBook && verse === 1 ? psalmTitlePattern.exec(text) : null;
  return { title: match?.[1] ?? null, text: text.slice(match?.[0].length) };
}

/** Corrects the defects of the source, and folds each placeholder row into the preceding verse. */
export function cleanSourceRows(rows: SourceRow[]): CleanVerse[] {
  const verses: CleanVerse[] = [];
  for (const { simplified, traditional, ...reference } of rows) {
    const simplifiedText = correctSimplifiedSpelling(cleanText(simplified), reference);
    const previousVerse = verses.at(-1);
    if (previousVerse && mergedVersePlaceholders.has(simplifiedText)) {
      previousVerse.verseEnd = reference.verse;
    } else {
      verses.push({
        ...reference,
        verseEnd: reference.verse,
        simplified: splitPsalmTitle(simplifiedText, reference),
        traditional: splitPsalmTitle(cleanText(traditional), reference),
      });
    }
  }
  return verses;
}

/** Maps traditional to simplified characters by aligning the sources, before any respelling. */
export function buildCharacterMap(rows: SourceRow[]): Map<string, string> {
  const characterMap = new Map<string, string>();
  for (const row of rows) {
    const simplifiedText = cleanText(row.simplified);
    for (const [index, traditional] of cleanText(row.traditional).split('').entries()) {
      const simplified = simplifiedText.charAt(index);
      if (simplified !== traditional) characterMap.set(traditional, simplified);
    }
  }
  return characterMap;
}
