import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { minTouchTarget, spacing } from '@/constants/layout';
import { useIsChapterPlaying, usePlayer } from '@/data/audio/player-hooks';
import type { ChapterReference } from '@/lib/scripture/reference';

import { CompareSheet } from './compare-sheet';
import { ContentsButton } from './contents-button';
import { useTextPaneWidth } from './reader-layout';
import { ReadingSettingsSheet } from './reading-settings-sheet';

interface ReaderHeaderProps {
  reference: ChapterReference;
  isEnglishShown: boolean;
  /** Back replaces Search, so the header always has four icon buttons. */
  hasBackButton: boolean;
}

const reservedWidth = 4 * minTouchTarget + spacing.lg + spacing.sm;

const activeButtonProps = {
  color: 'primary',
  background: 'primaryContainer',
  'aria-selected': true,
} as const;

export function ReaderHeader({
  reference,
  isEnglishShown,
  hasBackButton,
}: ReaderHeaderProps): ReactNode {
  const { t } = useTranslation('reader');
  const paneWidth = useTextPaneWidth();
  const player = usePlayer();
  const isPlaying = useIsChapterPlaying(reference);
  const [openSheet, setOpenSheet] = useState<'compare' | 'settings' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View style={[styles.header, hasBackButton && styles.headerWithBackButton]}>
      {hasBackButton && <BackButton />}
      <ContentsButton reference={reference} maxWidth={paneWidth - reservedWidth} />
      <View style={styles.actions}>
        <IconButton
          {...(isEnglishShown && activeButtonProps)}
          icon="columns"
          label={t('compare.title')}
          onPress={() => setOpenSheet('compare')}
        />
        <IconButton
          {...(isPlaying && activeButtonProps)}
          icon="headphones"
          label={t('header.listen')}
          onPress={() => player.playChapter(reference)}
        />
        {!hasBackButton && (
          <IconButton
            icon="search"
            label={t('header.search')}
            onPress={() => router.navigate('/search')}
          />
        )}
        <IconButton
          icon="type"
          label={t('settings.title')}
          onPress={() => setOpenSheet('settings')}
        />
      </View>
      <CompareSheet isOpen={openSheet === 'compare'} onClose={closeSheet} />
      <ReadingSettingsSheet isOpen={openSheet === 'settings'} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  headerWithBackButton: { paddingLeft: spacing.sm },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
