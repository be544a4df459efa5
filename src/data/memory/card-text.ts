import { splitClauses } from '@/lib/split-clauses';

const clausePattern = /[^，。；：、！？「」『』（）―－…\s]+/g;
const maxLineCount = 6;

/** Returns one line for each clause if they all fit, and otherwise `text` as one paragraph. */
export function splitCardLines(text: string, maxLineLength: number): string[] {
  const lines = splitClauses(text);
  const canFit =
    lines.length <= maxLineCount && lines.every((line) => line.length <= maxLineLength);
  return canFit ? lines : [text];
}

/** Masks all but the first character of each clause. Punctuation and length are preserved. */
export function createHint(text: string): string {
  return text.replace(clausePattern, (clause) =>
    Array.from(clause, (character, index) => (index === 0 ? character : '＿')).join('')
  );
}
