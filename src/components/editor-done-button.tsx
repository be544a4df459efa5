import { useNavigation } from 'expo-router';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import type { Autosave } from '@/data/autosave/use-autosave';
import { showWriteFailure } from '@/data/query/query-client';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { Button } from './button';

/** Closes an editor once its fields are saved. After a failure, the text stays on screen. */
export function EditorDoneButton({ autosaves }: { autosaves: readonly Autosave[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  const closeEditor = (): void => {
    const wasRetried = autosaves.some(({ status }) => status === 'failed');
    if (wasRetried) showToast({ message: t('autosave.saved') });
    goBack();
  };

  const saveAndClose = async (): Promise<void> => {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    const results = await Promise.all(autosaves.map((autosave) => autosave.saveDraft()));
    isClosingRef.current = false;

    // The user can leave during the save, and the screen below must then stay open.
    if (!navigation.isFocused()) return;
    if (results.includes(false)) showWriteFailure();
    else closeEditor();
  };

  return (
    <Button
      variant="plain"
      label={t('actions.done')}
      style={styles.button}
      onPress={() => void saveAndClose()}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.md },
});
