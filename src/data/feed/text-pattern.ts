import type { TextNormalizer } from '@/data/search/normalization';

/** Maps a normalized character to its other forms, such as 爱 to 愛 and a to AＡａ. */
export type CharacterVariants = ReadonlyMap<string, string>;

/** ASCII, Chinese characters and full-width ASCII. */
const codePointRanges = [
  [0x21, 0x7e],
  [0x3400, 0x9fff],
  [0xff01, 0xff5e],
] as const;

/** Inverts `normalizeText`. */
export function findCharacterVariants(normalizeText: TextNormalizer): CharacterVariants {
  const characters = codePointRanges.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => String.fromCharCode(first + index))
  );
  const normalizedCharacters = normalizeText(characters.join(''));

  const variants = new Map<string, string>();
  characters.forEach((character, index) => {
    const normalized = normalizedCharacters.charAt(index);
    if (normalized === character) return;
    variants.set(normalized, (variants.get(normalized) ?? '') + character);
  });
  return variants;
}

/** Returns a GLOB pattern for text that contains `term` in either script and any case or width. */
export function createGlobPattern(
  term: string,
  normalizeText: TextNormalizer,
  variants: CharacterVariants
): string {
  const characterSets = Array.from(term, (typedCharacter) => {
    const character = normalizeText(typedCharacter);
    const otherForms = variants.get(character) ?? typedCharacter;
    // In a set, `]` is literal only if it is first, and `^` and `-` if they are last.
    return character === ']' ? `[]${otherForms}]` : `[${otherForms}${character}]`;
  });
  return `*${characterSets.join('')}*`;
}
