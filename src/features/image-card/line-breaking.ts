export type TextLanguage = 'chinese' | 'english';

const maxShortTextLength: Record<TextLanguage, number> = { chinese: 80, english: 260 };
const maxClauseLength = 18;

// One character with the marks that may not be separated from it.
const chineseUnitPattern = /[「『（〈]*.[，。；：、！？」』）〉·―─－…]*/g;
const clauseEndPattern = /[，。；：、！？]/;

export function isShortText(text: string, language: TextLanguage): boolean {
  return text.length <= maxShortTextLength[language];
}

function splitLongClause(units: string[]): string[] {
  const partCount = Math.ceil(units.length / maxClauseLength);
  const partLength = Math.ceil(units.length / partCount);
  return Array.from({ length: partCount }, (_, index) =>
    units.slice(index * partLength, (index + 1) * partLength).join('')
  );
}

function groupIntoClauses(units: string[]): string[] {
  const clauses: string[][] = [[]];
  for (const unit of units) {
    clauses.at(-1)?.push(unit);
    if (clauseEndPattern.test(unit)) clauses.push([]);
  }
  return clauses.flatMap(splitLongClause);
}

/** Returns the parts between which a line may break: words, clauses or characters. */
function splitIntoTokens(text: string, language: TextLanguage): string[] {
  if (language === 'english') return text.match(/\S+\s*/g) ?? [];
  const units = text.match(chineseUnitPattern) ?? [];
  return isShortText(text, language) ? groupIntoClauses(units) : units;
}

function estimateLiterataWidth(character: string): number {
  if (/[ .,;:!‘’]/.test(character)) return 0.25;
  if (/[fijlrtI]/.test(character)) return 0.39;
  if (/[mwMW—]/.test(character)) return 0.92;
  return /[A-Z]/.test(character) ? 0.72 : 0.57;
}

/** Returns the width of `text` in em. A Chinese glyph is 1 em wide. */
function measureText(text: string, language: TextLanguage): number {
  if (language === 'chinese') return text.length;
  return Array.from(text, estimateLiterataWidth).reduce((sum, width) => sum + width, 0);
}

/** Fills lines of `maxWidth` em. Returns null if a word or a clause is wider than that. */
export function breakLines(
  text: string,
  language: TextLanguage,
  maxWidth: number
): string[] | null {
  const lines: string[][] = [];
  let remainingWidth = 0;
  for (const token of splitIntoTokens(text, language)) {
    const width = measureText(token, language);
    if (width > maxWidth) return null;
    if (width > remainingWidth) {
      lines.push([]);
      remainingWidth = maxWidth;
    }
    lines.at(-1)?.push(token);
    remainingWidth -= width;
  }
  return lines.map((tokens) => tokens.join('').trimEnd());
}

/**
 * Offsets the final punctuation mark of a centred line with a leading space of the same width, so
 * that the characters are centred. An opening mark offsets it already.
 */
export function hangFinalPunctuation(line: string): string {
  return /^[^「『（〈].*[，。；：、！？」』）〉]$/.test(line) ? `\u3000${line}` : line;
}
