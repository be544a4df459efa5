import { psalmsBook } from './books';
import type { VerseReference } from './reference';

const titleSentencePrefixes = [
  'A (?:psalm|song|poem|prayer|contemplat|meditation|wedding|praise|teaching|reminder)',
  'By (?:David|Solomon|Asaph|the sons)',
  'For (?:the Chief Musician|Jeduthun|a stringed)',
  'To (?:the tune|Jeduthun)',
  '(?:On|With) (?:stringed|an instrument)',
  'Set to',
  'According to Alamoth',
];

const titlePattern = new RegExp(`^(?:(?:${titleSentencePrefixes.join('|')})[^.?]*[.?]”? )+`, 'i');

const acrosticPsalm = 119;

// The Hebrew letter that heads a stanza follows the last verse of the previous stanza.
const stanzaHeadingPattern = /^ALEPH | [A-Z][A-Z ]+$/;

/** Removes the title or stanza heading that the English text includes in a verse of a psalm. */
export function removePsalmHeadings(
  text: string,
  { book, chapter, verse }: VerseReference
): string {
  if (book !== psalmsBook) return text;
  if (chapter === acrosticPsalm) return text.replace(stanzaHeadingPattern, '');
  return verse === 1 ? text.replace(titlePattern, '') : text;
}
