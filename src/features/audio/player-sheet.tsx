import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChapterDownloadButton } from '@/components/downloads/chapter-download-button';
import { FhlCredit } from '@/components/fhl-credit';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { usePlayer, usePlayerState } from '@/data/audio/player-hooks';
import { openPassage } from '@/lib/navigation';
import { formatChapterTitle } from '@/lib/scripture/format-reference';
import { getChapterRange } from '@/lib/scripture/reference';
import type { ChapterReference } from '@/lib/scripture/reference';

import { ChapterCover } from './chapter-cover';
import { PlaybackOptions } from './playback-options';
import { PositionSlider } from './position-slider';
import { TransportControls } from './transport-controls';

function ChapterHeading({ chapter }: { chapter: ChapterReference }): ReactNode {
  const { t } = useTranslation('audio');
  const { language, script } = useLocale();
  const { setSheetOpen } = usePlayer();

  const openText = (): void => {
    setSheetOpen(false);
    openPassage(getChapterRange(chapter));
  };

  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {formatChapterTitle(chapter, language === 'en' ? 'english' : script)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('recording')}
        </Text>
      </View>
      <IconButton
        icon="book-open"
        size={20}
        color="primary"
        background="primaryContainer"
        label={t('openText')}
        onPress={openText}
      />
      <ChapterDownloadButton reference={chapter} />
    </View>
  );
}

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
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  footer: { marginBottom: -spacing.lg },
});
