const linePattern = /[^，。；：！？]+[，。；：！？」』）]*/g;
const clausePattern = /[^，。；：、！？「」『』（）―－…\s]+/g;

/** Puts each clause on its own line, with the punctuation that ends it. */
export function breakClauses(text: string): string {
  return text.replace(linePattern, '$&\n').trimEnd();
}

/** Masks all but the first character of each clause. Punctuation and length are preserved. */
export function createHint(text: string): string {
  return text.replace(clausePattern, (clause) =>
    Array.from(clause, (character, index) => (index === 0 ? character : '＿')).join('')
  );
}
