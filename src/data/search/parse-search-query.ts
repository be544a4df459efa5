import type { TextNormalizer } from './normalization';

export const maxQueryLength = 200;

/** Names that readers of other printings type, with the spelling of this edition. */
const olderSpellings = [
  ['约但', '约旦'],
  ['该撒', '凯撒'],
  ['推罗', '泰尔'],
  ['大马色', '大马士革'],
  ['上帝', '神'],
] as const;

const keywordSeparatorPattern = /[\s\u200b，。；：！？、（）…—―－,.;:!?()]+/;

// An input method shows unfinished pinyin (ai'shi) or Zhuyin (ㄞˋ) inside the text field.
const compositionPattern = /[a-zａ-ｚü]+['’]?|[ㄅ-ㄩˊˇˋ˙]/gi;

const chineseCharacterPattern = /[\u3400-\u9fff]/;

export function hasLatinLetters(query: string): boolean {
  return /[a-zａ-ｚ]/i.test(query);
}

export function isOnlyComposition(query: string): boolean {
  return query.trim() !== '' && query.replace(compositionPattern, '').trim() === '';
}

/** Returns the distinct normalized keywords of `query`, without its Latin or Zhuyin letters. */
export function parseKeywords(query: string, normalizeText: TextNormalizer): string[] {
  if (hasLatinLetters(query) && !chineseCharacterPattern.test(query)) return [];

  const text = olderSpellings.reduce(
    (result, [olderSpelling, spelling]) => result.replaceAll(olderSpelling, spelling),
    normalizeText(query.replace(compositionPattern, ' '))
  );
  return [...new Set(text.split(keywordSeparatorPattern))].filter((keyword) => keyword !== '');
}
