import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native';

import { Button } from '@/components/button';
import { TextField } from '@/components/text-field';
import { spacing } from '@/constants/layout';
import { isValidReference, parseReference } from '@/lib/scripture/parse-reference';
import type { ValidReference } from '@/lib/scripture/parse-reference';

import { useReferenceError } from './use-reference-error';
import { useReferenceLabel } from './use-reference-label';

interface ReferenceFieldProps {
  onSubmit: (reference: ValidReference) => void;
}

function SubmitButton({
  reference,
  onPress,
}: {
  reference: ValidReference;
  onPress: () => void;
}): ReactNode {
  const label = useReferenceLabel(reference);
  return <Button variant="secondary" icon="arrow-right" label={label} onPress={onPress} />;
}

/** Takes a typed reference, and says why one is out of range. */
export function ReferenceField({ onSubmit }: ReferenceFieldProps): ReactNode {
  const { t } = useTranslation('picker');
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const reference = parseReference(text);
  const rangeError = useReferenceError(reference);

  const submitReference = (): void => {
    if (isValidReference(reference)) {
      inputRef.current?.clear();
      inputRef.current?.blur();
      setText('');
      onSubmit(reference);
    } else if (text !== '') {
      setRejectedText(text);
    }
  };

  return (
    <View style={styles.container}>
      <TextField
        ref={inputRef}
        icon="corner-down-right"
        label={t('field.label')}
        isLabelHidden
        placeholder={t('field.placeholder')}
        autoCapitalize="none"
        enterKeyHint="go"
        error={rangeError ?? (text === rejectedText ? t('errors.unrecognized') : undefined)}
        onChangeText={setText}
        onSubmitEditing={submitReference}
      />
      {isValidReference(reference) && (
        <SubmitButton reference={reference} onPress={submitReference} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
