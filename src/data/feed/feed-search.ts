import { hasOverlap } from '@/data/annotations/range-rules';
import type { TextNormalizer } from '@/data/search/normalization';
import { parseKeywords } from '@/data/search/parse-search-query';
import { searchVerseIds } from '@/data/search/search-queries';
import type { SqlExecutor } from '@/lib/database/database';
import {
  getReferenceRange,
  isValidReference,
  parseReference,
} from '@/lib/scripture/parse-reference';
import type { ValidReference } from '@/lib/scripture/parse-reference';
import type { VerseRange } from '@/lib/scripture/reference';
import { getVerseId } from '@/lib/scripture/verse-id';

import type { FeedRecord } from './feed-record';

export interface FeedSearch {
  /** The whitespace-separated parts of the query, each with the verses that contain it. */
  terms: { text: string; verseIds: Set<number> }[];
  reference: ValidReference | null;
  /** The normalized strings that are marked in the results. */
  keywords: string[];
  normalizeText: TextNormalizer;
}

interface SearchCandidate {
  record: FeedRecord;
  normalizedText: string;
}

/** Extends `normalizeText` to the full-width digits, letters and punctuation that users type. */
export function createFeedNormalizer(normalizeText: TextNormalizer): TextNormalizer {
  return (text) =>
    normalizeText(text.replace(/[！-～]/g, (character) => character.normalize('NFKC')));
}

export async function createFeedSearch(
  scriptureDatabase: SqlExecutor,
  query: string,
  normalizeText: TextNormalizer
): Promise<FeedSearch> {
  const termTexts = [...new Set(normalizeText(query).match(/\S+/g))];
  const terms = await Promise.all(
    termTexts.map(async (text) => ({
      text,
      verseIds: new Set(
        await searchVerseIds(scriptureDatabase, parseKeywords(text, normalizeText))
      ),
    }))
  );

  // One character, such as 路 or 来, is far more often a word than an abbreviated book.
  const reference = parseReference(query);
  const isReference = query.trim().length > 1 && isValidReference(reference);
  return {
    terms,
    reference: isReference ? reference : null,
    keywords: [...new Set([...termTexts, ...parseKeywords(query, normalizeText)])],
    normalizeText,
  };
}

export function createSearchCandidates(
  records: readonly FeedRecord[],
  normalizeText: TextNormalizer
): SearchCandidate[] {
  return records.map((record) => ({
    record,
    normalizedText: normalizeText(
      record.kind === 'journal' ? `${record.title}\n${record.text}` : record.text
    ),
  }));
}

function includesAnyVerse(range: VerseRange, verseIds: ReadonlySet<number>): boolean {
  const { book, chapter, verseStart, verseEnd } = range;
  for (let verse = verseStart; verse <= verseEnd; verse++) {
    if (verseIds.has(getVerseId({ book, chapter, verse }))) return true;
  }
  return false;
}

function matchesReference(range: VerseRange, reference: ValidReference): boolean {
  if (reference.kind === 'book') return range.book === reference.book;
  return hasOverlap(range, getReferenceRange(reference));
}

/** A record matches if it overlaps the reference, or if each term is in its text or its verses. */
export function findMatchingRecords(
  candidates: readonly SearchCandidate[],
  { terms, reference }: FeedSearch
): FeedRecord[] {
  const isMatch = ({ record, normalizedText }: SearchCandidate): boolean =>
    (reference !== null && matchesReference(record, reference)) ||
    terms.every(
      ({ text, verseIds }) => normalizedText.includes(text) || includesAnyVerse(record, verseIds)
    );

  return candidates.filter(isMatch).map(({ record }) => record);
}
