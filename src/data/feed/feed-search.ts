import type { TextNormalizer } from '@/data/search/normalization';
import { parseKeywords } from '@/data/search/parse-search-query';
import { loadTextNormalizer, searchVerseIds } from '@/data/search/search-queries';
import type { SqlExecutor } from '@/lib/database/database';
import { isValidReference, parseReference } from '@/lib/scripture/parse-reference';
import type { ValidReference } from '@/lib/scripture/parse-reference';

import { createGlobPattern, findCharacterVariants } from './text-pattern';
import type { CharacterVariants } from './text-pattern';

interface FeedNormalizer {
  normalizeText: TextNormalizer;
  variants: CharacterVariants;
}

export interface FeedSearch {
  /** The whitespace-separated parts of the query, each with the verses that contain it. */
  terms: { globPattern: string; verseIds: number[] }[];
  reference: ValidReference | null;
  /** The normalized strings that are marked in the results. */
  keywords: string[];
  normalizeText: TextNormalizer;
}

/** Extends the scripture's normalizer to full-width digits, letters and punctuation. */
export async function loadFeedNormalizer(scriptureDatabase: SqlExecutor): Promise<FeedNormalizer> {
  const normalizeScripture = await loadTextNormalizer(scriptureDatabase);
  const normalizeText: TextNormalizer = (text) =>
    normalizeScripture(text.replace(/[！-～]/g, (character) => character.normalize('NFKC')));
  return { normalizeText, variants: findCharacterVariants(normalizeText) };
}

export async function createFeedSearch(
  scriptureDatabase: SqlExecutor,
  query: string,
  { normalizeText, variants }: FeedNormalizer
): Promise<FeedSearch> {
  const termTexts = [...new Set(query.match(/\S+/g))];
  const terms = await Promise.all(
    termTexts.map(async (text) => ({
      globPattern: createGlobPattern(text, normalizeText, variants),
      verseIds: await searchVerseIds(scriptureDatabase, parseKeywords(text, normalizeText)),
    }))
  );

  // One character, such as 路 or 来, is far more often a word than an abbreviated book.
  const reference = parseReference(query);
  const isReference = query.trim().length > 1 && isValidReference(reference);
  const keywords = [...termTexts.map(normalizeText), ...parseKeywords(query, normalizeText)];
  return {
    terms,
    reference: isReference ? reference : null,
    keywords: [...new Set(keywords)],
    normalizeText,
  };
}
