const clausePattern = /[^，。；：！？]+[，。；：！？」』）]*/g;

/** Splits Chinese text into clauses, each with the punctuation and closing marks that end it. */
export function splitClauses(text: string): string[] {
  return text.match(clausePattern) ?? [text];
}
