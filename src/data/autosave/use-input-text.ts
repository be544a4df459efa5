import { useState } from 'react';

import { selectUndoText } from './undo-text';

interface InputText {
  /** The text that the input shows. */
  text: string;
  /** The text as it was before the user began to erase it. */
  undoText: string;
  /** Changes when the input must be remounted with `text`. */
  revision: number;
  setTypedText: (text: string) => void;
}

/**
 * Tracks the text of an uncontrolled input. `draftText` takes precedence over `storedText`, which
 * applies only when it changes, because a query can lag behind the write that removed the draft.
 */
export function useInputText(storedText: string, draftText: string | undefined): InputText {
  const initialText = draftText ?? storedText;
  const [input, setInput] = useState({ text: initialText, undoText: initialText, revision: 0 });
  const [previousStoredText, setPreviousStoredText] = useState(storedText);

  const hasStoredTextChanged = storedText !== previousStoredText;
  if (hasStoredTextChanged) setPreviousStoredText(storedText);

  const latestText = draftText ?? (hasStoredTextChanged ? storedText : input.text);
  if (latestText !== input.text) {
    setInput({ text: latestText, undoText: latestText, revision: input.revision + 1 });
  }

  const setTypedText = (text: string): void =>
    setInput((current) => ({
      ...current,
      text,
      undoText: selectUndoText(current.undoText, current.text, text),
    }));

  return { ...input, setTypedText };
}
