import type { TextNormalizer } from './normalization';
import { versePunctuation } from './search-text';

export interface HitSegment {
  text: string;
  isHit: boolean;
}

function findHitRanges(normalizedText: string, keyword: string): { start: number; end: number }[] {
  // A hit spans punctuation only where the keyword has no exact occurrence.
  const separator = normalizedText.includes(keyword) ? '' : `[${versePunctuation}]*`;
  const literals = keyword
    .split('')
    .map((character) => character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'));
  return Array.from(
    normalizedText.matchAll(new RegExp(literals.join(separator), 'g')),
    (match) => ({
      start: match.index,
      end: match.index + match[0].length,
    })
  );
}

/** Splits `text`, in either script, into the occurrences of `keywords` and the text between them. */
export function splitHits(
  text: string,
  keywords: readonly string[],
  normalizeText: TextNormalizer
): HitSegment[] {
  const normalizedText = normalizeText(text);
  const ranges = keywords.flatMap((keyword) => findHitRanges(normalizedText, keyword));

  const segments: HitSegment[] = [];
  for (const [index, character] of text.split('').entries()) {
    const isHit = ranges.some(({ start, end }) => start <= index && index < end);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isHit === isHit) lastSegment.text += character;
    else segments.push({ text: character, isHit });
  }
  return segments;
}
