import { useState } from 'react';

interface InputText {
  /** The text that the input shows. */
  text: string;
  /** Changes when the input must be remounted with `text`. */
  revision: number;
  setTypedText: (text: string) => void;
}

/**
 * Tracks the text of an uncontrolled input. `draftText` takes precedence over `storedText`, which
 * applies only when it changes, because a query can lag behind the write that removed the draft.
 */
export function useInputText(storedText: string, draftText: string | undefined): InputText {
  const [input, setInput] = useState({ text: draftText ?? storedText, revision: 0 });
  const [previousStoredText, setPreviousStoredText] = useState(storedText);

  const hasStoredTextChanged = storedText !== previousStoredText;
  if (hasStoredTextChanged) setPreviousStoredText(storedText);

  const latestText = draftText ?? (hasStoredTextChanged ? storedText : input.text);
  if (latestText !== input.text) {
    setInput({ text: latestText, revision: input.revision + 1 });
  }

  return { ...input, setTypedText: (text) => setInput((current) => ({ ...current, text })) };
}
