import { containsVerse } from '@/lib/scripture/reference';
import type { VerseReference } from '@/lib/scripture/reference';

import type { Paragraph } from './reflow-text';
import { tokenizeMarkup } from './tokenize-markup';

function isHeadingOfVerse({ kind, text }: Paragraph, reference: VerseReference): boolean {
  if (kind !== 'numbered') return false;
  return tokenizeMarkup(text, reference.book).some(
    (token) => token.kind === 'reference' && containsVerse(token.range, reference)
  );
}

/**
 * Descends the outline while exactly one heading at `depth` cites `reference`, and returns the
 * last such heading with its descendants. Returns all `paragraphs` if there is none.
 */
export function selectVerseSection(
  paragraphs: Paragraph[],
  reference: VerseReference,
  depth = 0
): Paragraph[] {
  const [heading, ...otherHeadings] = paragraphs.filter(
    (paragraph) => paragraph.depth === depth && isHeadingOfVerse(paragraph, reference)
  );
  if (!heading || otherHeadings.length > 0) return paragraphs;

  const startIndex = paragraphs.indexOf(heading);
  const endIndex = paragraphs.findIndex(
    (paragraph, index) => index > startIndex && paragraph.depth <= depth
  );
  const section = paragraphs.slice(startIndex, endIndex === -1 ? undefined : endIndex);
  return selectVerseSection(section, reference, depth + 1);
}
