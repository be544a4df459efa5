const chineseCharacterPattern = /[\u3400-\u9fff]/g;

/** The longest pinyin syllable, such as `zhuang`. */
const maxSyllableLength = 6;

/** Weights Chinese characters, so that converting pinyin to them never reduces the result. */
function measureText(text: string): number {
  const chineseCharacterCount = text.match(chineseCharacterPattern)?.length ?? 0;
  return text.trim().length + chineseCharacterCount * maxSyllableLength;
}

/**
 * Returns what Undo restores if the input is emptied after the edit from `previousText` to `text`.
 * `undoText` is retained during gradual erasure, and when a keystroke replaces most of it.
 */
export function selectUndoText(undoText: string, previousText: string, text: string): string {
  const size = measureText(text);
  const isErasure = size < measureText(previousText);
  const isFragment = size < measureText(undoText) / 2;
  return isErasure || isFragment ? undoText : text;
}
