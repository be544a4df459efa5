import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconBadge } from '@/components/icon-badge';
import { OptionSheet } from '@/components/option-sheet';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useIsEnglishInstalled } from '@/data/english/english-hooks';
import { displayModes, displayStates, getDisplayMode } from '@/data/reading/display-mode';
import { useReadingState, useUpdateReadingState } from '@/data/reading/reading-store';

import { useCanShowColumns } from './reader-layout';

interface CompareSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

const modeIcons = {
  chinese: 'book-open',
  english: 'globe',
  verse: 'align-left',
  chapter: 'columns',
} as const;

function DownloadPromptSheet(props: CompareSheetProps): ReactNode {
  const { t } = useTranslation('reader');

  const openSettings = (): void => {
    props.onClose();
    router.navigate('/settings');
  };

  return (
    <Sheet {...props} title={t('compare.title')}>
      <View style={styles.prompt}>
        <IconBadge icon="download" tone="accent" />
        <View style={styles.promptText}>
          <Text variant="strong">{t('compare.prompt')}</Text>
          <Text variant="control" color="textSecondary">
            {t('compare.promptDetail')}
          </Text>
        </View>
      </View>
      <Button label={t('compare.openSettings')} onPress={openSettings} />
    </Sheet>
  );
}

function DisplayModeSheet(props: CompareSheetProps): ReactNode {
  const { t } = useTranslation('reader');
  const chosenMode = useReadingState(getDisplayMode);
  const updateReadingState = useUpdateReadingState();
  const canShowColumns = useCanShowColumns();

  const options = displayModes.map((mode) => ({
    value: mode,
    icon: modeIcons[mode],
    title: t(`compare.modes.${mode}`),
    description: t(
      `compare.descriptions.${mode === 'chapter' && !canShowColumns ? 'narrow' : mode}`
    ),
  }));

  return (
    <OptionSheet
      {...props}
      title={t('compare.title')}
      options={options}
      selectedValue={chosenMode}
      onSelect={(mode) => updateReadingState(displayStates[mode])}
    />
  );
}

export function CompareSheet(props: CompareSheetProps): ReactNode {
  const isEnglishInstalled = useIsEnglishInstalled();
  return isEnglishInstalled ? <DisplayModeSheet {...props} /> : <DownloadPromptSheet {...props} />;
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.sm },
  promptText: { flex: 1, gap: spacing.xs },
});
