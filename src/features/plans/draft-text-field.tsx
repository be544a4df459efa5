import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '@/components/text-field';
import { useInputText } from '@/data/autosave/use-input-text';

interface DraftTextFieldProps extends ComponentProps<typeof TextField> {
  text: string;
  onChangeText: (text: string) => void;
}

/** An uncontrolled field whose `text` is held by the form. */
export function DraftTextField({ text, onChangeText, ...props }: DraftTextFieldProps): ReactNode {
  const input = useInputText(text, undefined);
  return (
    <TextField
      key={input.revision}
      {...props}
      text={input.text}
      enterKeyHint="done"
      onChangeText={(typedText) => {
        input.setTypedText(typedText);
        onChangeText(typedText);
      }}
    />
  );
}
