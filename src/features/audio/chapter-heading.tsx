import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DownloadButton } from '@/components/download-button';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { usePlayer } from '@/data/audio/player-hooks';
import { createAudioTarget } from '@/data/downloads/download';
import type { AudioTarget } from '@/data/downloads/download';
import { useDownloadSummary } from '@/data/downloads/download-hooks';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { openPassage } from '@/lib/navigation';
import { formatChapterTitle } from '@/lib/scripture/format-reference';
import { getChapterRange } from '@/lib/scripture/reference';
import type { ChapterReference } from '@/lib/scripture/reference';

const subtitlesByDownloadState = {
  none: { key: 'audio:recording', color: 'textSecondary' },
  queued: { key: 'downloads:keepOpen', color: 'accent' },
  downloading: { key: 'downloads:keepOpen', color: 'accent' },
  failed: { key: 'downloads:states.failed', color: 'error' },
  done: { key: 'audio:recording', color: 'textSecondary' },
} as const;

function Subtitle({ target }: { target: AudioTarget }): ReactNode {
  const { t } = useTranslation(['audio', 'downloads']);
  const { key, color } = subtitlesByDownloadState[useDownloadSummary([target]).state];
  return (
    <Text variant="secondary" color={color} aria-live="polite">
      {t(key)}
    </Text>
  );
}

export function ChapterHeading({ chapter }: { chapter: ChapterReference }): ReactNode {
  const { t } = useTranslation('audio');
  const { language, script } = useLocale();
  const { formatChapter } = useReferenceFormatter();
  const { setSheetOpen } = usePlayer();
  const target = createAudioTarget(chapter);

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
        <Subtitle target={target} />
      </View>
      <IconButton
        icon="book-open"
        size={20}
        color="primary"
        background="primaryContainer"
        label={t('openText')}
        onPress={openText}
      />
      <DownloadButton targets={[target]} name={formatChapter(chapter)} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
