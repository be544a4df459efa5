import { formatBook } from '@/lib/scripture/format-reference';
import { parseReference } from '@/lib/scripture/parse-reference';
import { getChapterRange } from '@/lib/scripture/reference';
import type { VerseRange } from '@/lib/scripture/reference';

import { createStrongsNumber, formatStrongsNumber } from './strongs-number';
import type { StrongsNumber } from './strongs-number';

type MarkupToken =
  | { kind: 'text'; text: string }
  | { kind: 'reference'; text: string; range: VerseRange }
  | { kind: 'strongs'; text: string; strongsNumber: StrongsNumber };

// #約13:1,34; 約一3:18| or SNG05368 or <WH01247>
const markupPattern = /(#[^#|]+\||SN[GH]\d+[a-z]?\b|<W[GH]\d+[a-z]?>)/;

/** A range that crosses chapters resolves to its start, since the reader shows one chapter. */
function resolveRange(bookName: string, location: string): VerseRange | null {
  const startLocation = location.replace(/^(\d+)-\d+$/, '$1').replace(/-\d+:\d+$/, '');
  const reference = parseReference(`${bookName} ${startLocation}`);
  if (reference.kind === 'chapter') return getChapterRange(reference);
  if (reference.kind !== 'range') return null;
  const { book, chapter, verseStart, verseEnd } = reference;
  return { book, chapter, verseStart, verseEnd };
}

/** An item inherits the book of the previous item and, after a comma, its chapter. */
function tokenizeReferences(list: string, defaultBook: number | null): MarkupToken[] {
  let bookName = defaultBook === null ? '' : formatBook(defaultBook, 'english');
  let chapterPrefix = '';

  return list.split(/([,;，；、]\s*)/).map((text): MarkupToken => {
    const [, name, location] = /^(\D*)(\d.*)$/.exec(text.normalize('NFKC').trim()) ?? [];
    if (name || /[;；]/.test(text)) chapterPrefix = '';
    if (name) bookName = name;
    if (location === undefined) return { kind: 'text', text };

    const fullLocation = /^\d+:/.test(location) ? location : chapterPrefix + location;
    chapterPrefix = fullLocation.slice(0, fullLocation.indexOf(':') + 1);
    const range = resolveRange(bookName, fullLocation);
    return range ? { kind: 'reference', text, range } : { kind: 'text', text };
  });
}

function tokenizeStrongsTag(tag: string): MarkupToken {
  const paddedKey = tag.replace(/[A-Z<>]/g, '');
  const strongsNumber = createStrongsNumber(tag.includes('G') ? 'G' : 'H', paddedKey);
  if (!strongsNumber) return { kind: 'text', text: tag };
  return { kind: 'strongs', text: formatStrongsNumber(strongsNumber), strongsNumber };
}

/** Finds the links in the provider's text. A reference without a book refers to `defaultBook`. */
export function tokenizeMarkup(text: string, defaultBook: number | null): MarkupToken[] {
  return text
    .split(markupPattern)
    .flatMap((segment, index): MarkupToken | MarkupToken[] => {
      const isMarkup = index % 2 === 1;
      if (!isMarkup) return { kind: 'text', text: segment };
      if (segment.startsWith('#')) return tokenizeReferences(segment.slice(1, -1), defaultBook);
      return tokenizeStrongsTag(segment);
    })
    .filter((token) => token.text !== '');
}
