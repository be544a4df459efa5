import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/contexts/theme-context';

interface InputText {
  /** The text that the input shows. */
  text: string;
  /** Changes when the input must be remounted with `defaultValue`. */
  revision: number;
  defaultValue: string;
  setTypedText: (text: string) => void;
}

/**
 * Tracks the text of an uncontrolled input. `draftText` takes precedence over `storedText`, which
 * applies only when it changes, because a query can lag behind the write that removed the draft.
 */
export function useInputText(storedText: string, draftText: string | undefined): InputText {
  const [input, setInput] = useState(() => {
    const text = draftText ?? storedText;
    return { text, revision: 0, defaultValue: text };
  });
  const [previousStoredText, setPreviousStoredText] = useState(storedText);

  const hasStoredTextChanged = storedText !== previousStoredText;
  if (hasStoredTextChanged) setPreviousStoredText(storedText);

  const latestText = draftText ?? (hasStoredTextChanged ? storedText : input.text);
  if (latestText !== input.text) {
    setInput({ text: latestText, revision: input.revision + 1, defaultValue: latestText });
  }

  // React Native resets an input to `defaultValue` when its text attributes change (see
  // `updateStateIfNeeded` in BaseTextInputShadowNode.h), so `defaultValue` must be current then.
  const styleKey = `${useTheme().colors.text} ${useWindowDimensions().fontScale}`;
  const [previousStyleKey, setPreviousStyleKey] = useState(styleKey);
  if (styleKey !== previousStyleKey) {
    setPreviousStyleKey(styleKey);
    setInput((current) => ({ ...current, defaultValue: current.text }));
  }

  return { ...input, setTypedText: (text) => setInput((current) => ({ ...current, text })) };
}
