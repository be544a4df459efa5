const openingMarks = '「『（〈“‘(';
const closingMarks = '」』）〉”’)';

// A ’ before a letter is an apostrophe.
const pairedMarkPattern = /[「『（〈“‘(」』）〉”)]|’(?![a-z])/gi;

/** Opens a translators' note that closes in a later verse, as in Matthew 18:10. */
const unclosedNotePattern = /（有古卷[^）]*$/;

function removeUnmatchedMarks(text: string): string {
  const openIndexes: number[] = [];
  const matchedIndexes = new Set<number>();
  for (const { 0: mark, index } of text.matchAll(pairedMarkPattern)) {
    const openIndex = openIndexes.at(-1) ?? -1;
    if (openingMarks.includes(mark)) {
      openIndexes.push(index);
    } else if (text[openIndex] === openingMarks[closingMarks.indexOf(mark)]) {
      openIndexes.pop();
      matchedIndexes.add(openIndex).add(index);
    }
  }
  return text.replace(pairedMarkPattern, (mark, index: number) => {
    const isPossessive = mark === '’' && text[index - 1] === 's';
    return matchedIndexes.has(index) || isPossessive ? mark : '';
  });
}

/**
 * Makes the running Chinese or English `text` of verses a standalone quotation: removes unmatched
 * marks, and gives a partial sentence a capital letter and a full stop.
 */
export function createQuotation(text: string): string {
  return removeUnmatchedMarks(text.replace(unclosedNotePattern, ''))
    .trim()
    .replace(/[，；：、―─－]+$/, '。')
    .replace(/[,;:—]+(?=[’”]*$)/, '.')
    .replace(/^[“‘(]*[a-z]/, (start) => start.toUpperCase());
}
