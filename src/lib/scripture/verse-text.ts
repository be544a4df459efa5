interface TextSegment {
  kind: 'scripture' | 'note';
  text: string;
}

// Other brackets are scripture (John 4:2), as is a note that continues into the next verse.
const notePattern = /(（[^（）]*(?:或译|或譯|原文|古卷)[^（）]*）)/g;

/** Splits `text` into scripture and translators' notes. The segments concatenate to `text`. */
export function splitVerseText(text: string): TextSegment[] {
  return text
    .split(notePattern)
    .map((part, index): TextSegment => ({
      kind: index % 2 === 0 ? 'scripture' : 'note',
      text: part,
    }))
    .filter((segment) => segment.text !== '');
}

export function removeTranslatorNotes(text: string): string {
  return text.replace(notePattern, '');
}
