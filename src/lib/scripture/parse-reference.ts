import { findBookByName } from './book-lookup';
import { numeralPattern, parseNumeral } from './parse-numeral';
import { expandToMergedVerses, getChapterRange } from './reference';
import type { ChapterReference, VerseRange } from './reference';
import { getChapterCount, getVerseCount } from './versification';

export type ValidReference =
  | { kind: 'book'; book: number }
  | ({ kind: 'chapter' } & ChapterReference)
  | ({ kind: 'range' } & VerseRange);

type OutOfRangeReference =
  | { kind: 'chapterOutOfRange'; book: number; chapterCount: number }
  | { kind: 'verseOutOfRange'; book: number; chapter: number; verseCount: number }
  | { kind: 'reversedRange' };

export type ParsedReference = ValidReference | OutOfRangeReference | { kind: 'unrecognized' };

const unrecognized: ParsedReference = { kind: 'unrecognized' };
const maxInputLength = 60;
const numeralExpression = new RegExp(numeralPattern, 'g');

// These match a template: the text after the book name, with `#` for each numeral and no spaces.
// A trailing separator is accepted, so that a reference stays valid while it is being typed.
const chapterPattern = /^#[章篇]?:?$/;
const chapterAndVersePattern = /^#[章篇]?:?#节?(-#?节?)?$/;
const verseOnlyPattern = /^#节?(-#?节?)?$/;

export function isValidReference(reference: ParsedReference): reference is ValidReference {
  return reference.kind === 'book' || reference.kind === 'chapter' || reference.kind === 'range';
}

/** Returns the verses that `reference` opens, which for a book are its first chapter. */
export function getReferenceRange(reference: ValidReference): VerseRange {
  return reference.kind === 'range'
    ? expandToMergedVerses(reference)
    : getChapterRange({ chapter: 1, ...reference });
}

function resolveNumbers(book: number, numbers: number[]): ParsedReference {
  const [chapter, verseStart, lastVerse] = numbers;
  if (chapter === undefined) return { kind: 'book', book };

  const verseCount = getVerseCount(book, chapter);
  if (verseCount === 0)
    return { kind: 'chapterOutOfRange', book, chapterCount: getChapterCount(book) };
  if (verseStart === undefined) return { kind: 'chapter', book, chapter };

  const verseEnd = lastVerse ?? verseStart;
  if ([verseStart, verseEnd].some((verse) => verse < 1 || verse > verseCount)) {
    return { kind: 'verseOutOfRange', book, chapter, verseCount };
  }
  if (verseStart > verseEnd) return { kind: 'reversedRange' };
  return { kind: 'range', book, chapter, verseStart, verseEnd };
}

function createTemplate(location: string): string {
  return location
    .replace(numeralExpression, '#')
    .replace(/[\s第]/g, '')
    .replace(/[.。,∶]/g, ':')
    .replace(/[~〜–—−至到]/g, '-')
    .replace(/節/g, '节');
}

function parseLocation(book: number, location: string): ParsedReference {
  const template = createTemplate(location);
  const numbers = (location.match(numeralExpression) ?? []).map(parseNumeral);

  // In a book of one chapter, 犹24 names a verse. 犹1 names the chapter, and so does a bare Chinese
  // numeral, which keeps 约二十 (John 20) from being read as 2 John 10.
  const namesChapter = /^(1|[^\d节節]+)$/.test(location);
  if (getChapterCount(book) === 1 && verseOnlyPattern.test(template) && !namesChapter) {
    return resolveNumbers(book, [1, ...numbers]);
  }
  const isRecognized =
    template === '' || chapterPattern.test(template) || chapterAndVersePattern.test(template);
  return isRecognized ? resolveNumbers(book, numbers) : unrecognized;
}

/** Parses a typed reference to a book, a chapter or verses of one chapter. */
export function parseReference(input: string): ParsedReference {
  const text = input
    .normalize('NFKC')
    .replace(/[()《》【】]/g, '')
    .trim();
  if (text.length > maxInputLength) return unrecognized;

  // The longest book name that gives a valid reference wins: 约三4 is 3 John 4, 约三16 is John 3:16.
  const candidates: ParsedReference[] = [];
  for (let nameLength = text.length; nameLength > 0; nameLength--) {
    const book = findBookByName(text.slice(0, nameLength));
    if (book !== null) candidates.push(parseLocation(book, text.slice(nameLength).trim()));
  }
  return (
    candidates.find(isValidReference) ??
    candidates.find(({ kind }) => kind !== 'unrecognized') ??
    unrecognized
  );
}
