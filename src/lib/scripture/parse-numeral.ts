const chineseDigits = '〇一二三四五六七八九';
const unitValues: Partial<Record<string, number>> = { 十: 10, 百: 100 };

export const numeralPattern = '\\d+|[〇零一二三四五六七八九十廿卅百]+';

/** Parses a match of `numeralPattern`: 119, 一百一十九 or 一一九. */
export function parseNumeral(numeral: string): number {
  const text = numeral
    .replace('廿', '二十')
    .replace('卅', '三十')
    .replace(/零/g, '〇')
    .replace(/[^\d十百]/g, (digit) => String(chineseDigits.indexOf(digit)));
  const terms = text.match(/\d*[十百]|\d+/g) ?? [];
  return terms.reduce((sum, term) => {
    const unitValue = unitValues[term.slice(-1)];
    return sum + (unitValue ? Number(term.slice(0, -1) || 1) * unitValue : Number(term));
  }, 0);
}
