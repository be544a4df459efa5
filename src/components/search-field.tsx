import { useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextInput, ViewStyle } from 'react-native';

import { IconButton } from './icon-button';
import { TextField } from './text-field';

interface SearchFieldProps {
  placeholder: string;
  /** The text reported by `onChangeQuery`. To replace the text, change the field's `key` too. */
  query: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
  onChangeQuery: (query: string) => void;
  onSubmit?: () => void;
}

export function SearchField({
  placeholder,
  query,
  autoFocus,
  style,
  onChangeQuery,
  onSubmit,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);

  const clearQuery = (): void => {
    inputRef.current?.clear();
    inputRef.current?.focus();
    onChangeQuery('');
  };

  return (
    <TextField
      ref={inputRef}
      icon="search"
      label={placeholder}
      isLabelHidden
      placeholder={placeholder}
      text={query}
      autoFocus={autoFocus}
      autoCapitalize="none"
      enterKeyHint="search"
      containerStyle={style}
      onChangeText={onChangeQuery}
      onSubmitEditing={onSubmit}
      trailing={
        query !== '' && (
          <IconButton
            icon="x-circle"
            size={18}
            color="textSecondary"
            label={t('actions.clear')}
            onPress={clearQuery}
          />
        )
      }
    />
  );
}
