/** Preserves length, so an index into the result is also an index into `text`. */
export type TextNormalizer = (text: string) => string;

/** Characters that people type and the text lacks, so the map derived from the text omits them. */
const typedVariants = {
  裏: '里',
  爲: '为',
  衆: '众',
  羣: '群',
  麽: '么',
  啓: '启',
  祂: '他',
  '・': '·',
  '．': '·',
  '•': '·',
  '‧': '·',
};

/** `characterMap` pairs each traditional character with its simplified form. */
export function createTextNormalizer(characterMap: Iterable<[string, string]>): TextNormalizer {
  const replacements = new Map([...characterMap, ...Object.entries(typedVariants)]);
  return (text) =>
    Array.from(text, (character) => replacements.get(character) ?? character)
      .join('')
      .replace(/[A-Z]/g, (letter) => letter.toLowerCase())
      .replace(/甚么/g, '什么')
      .replace(/彷/g, '仿')
      .replace(/麻疯/g, '麻风')
      .replace(/([锻精])链/g, '$1炼')
      .replace(/銹/g, '锈')
      .replace(/硷/g, '碱');
}
