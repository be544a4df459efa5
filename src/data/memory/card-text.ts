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

export function getClauseInitials(text: string): string[] {
  return text.match(clausePattern)?.flatMap((clause) => Array.from(clause).slice(0, 1)) ?? [];
}
