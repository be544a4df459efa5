import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { TextField } from '@/components/text-field';
import { spacing } from '@/constants/layout';
import { maxStrongsNumbers, parseStrongsNumber } from '@/lib/study/strongs-number';
import type { StrongsNumber } from '@/lib/study/strongs-number';

interface StrongsFieldProps {
  initialText: string;
  onSubmit: (strongsNumber: StrongsNumber) => void;
}

/** Pinned near the top of the full-height sheet, where the keyboard cannot cover it. */
export function StrongsField({ initialText, onSubmit }: StrongsFieldProps): ReactNode {
  const { t } = useTranslation('study');
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  const changeText = (newText: string): void => {
    setText(newText);
    setError(undefined);
  };

  const submitText = (): void => {
    const result = parseStrongsNumber(text);
    if (result.kind === 'valid') {
      Keyboard.dismiss();
      onSubmit(result.strongsNumber);
    } else {
      setError(t(`dictionary.errors.${result.kind}`, maxStrongsNumbers));
    }
  };

  return (
    <TextField
      icon="hash"
      label={t('dictionary.field')}
      isLabelHidden
      placeholder={t('dictionary.placeholder')}
      text={text}
      error={error}
      autoCapitalize="characters"
      autoCorrect={false}
      keyboardType="ascii-capable"
      enterKeyHint="search"
      submitBehavior="submit"
      containerStyle={styles.field}
      onChangeText={changeText}
      onSubmitEditing={submitText}
      trailing={
        <IconButton
          icon="search"
          size={18}
          color="primary"
          label={t('dictionary.submit')}
          onPress={submitText}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
