import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FhlCredit } from '@/components/fhl-credit';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { spacing } from '@/constants/layout';
import { usePlayer, usePlayerState } from '@/data/audio/player-hooks';

import { ChapterCover } from './chapter-cover';
import { ChapterHeading } from './chapter-heading';
import { PlaybackOptions } from './playback-options';
import { PositionSlider } from './position-slider';
import { TransportControls } from './transport-controls';

function FailureNotice(): ReactNode {
  const { t } = useTranslation(['audio', 'common']);
  const { play } = usePlayer();
  const status = usePlayerState((state) => state.status);

  if (status === 'offline') return <Notice icon="wifi-off" message={t('status.offline')} />;
  return (
    status === 'failed' && (
      <Notice
        icon="alert-circle"
        tone="error"
        message={t('status.failed')}
        action={{ label: t('common:actions.retry'), onPress: play }}
      />
    )
  );
}

export function PlayerSheet(): ReactNode {
  const { setSheetOpen } = usePlayer();
  const isOpen = usePlayerState((state) => state.isSheetOpen);
  const chapter = usePlayerState((state) => state.chapter);
  if (!chapter) return null;

  return (
    <Sheet isOpen={isOpen} onClose={() => setSheetOpen(false)}>
      <ChapterCover chapter={chapter} />
      <ChapterHeading chapter={chapter} />
      <FailureNotice />
      <PositionSlider />
      <TransportControls />
      <View style={styles.footer}>
        <PlaybackOptions />
        <FhlCredit />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { marginBottom: -spacing.lg },
});
