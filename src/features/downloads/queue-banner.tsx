import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Notice } from '@/components/notice';
import { ScreenFooter } from '@/components/screen';
import { allAudioTargets } from '@/data/downloads/download';
import { useDownloadActions, useDownloadSummary } from '@/data/downloads/download-hooks';
import { useIsOnline } from '@/hooks/use-is-online';

import { useDownloadText } from './use-download-text';

function useQueueNotice(): ComponentProps<typeof Notice> | null {
  const { t } = useTranslation('downloads');
  const { formatChapterCount } = useDownloadText();
  const { pendingCount, failedCount, error } = useDownloadSummary(allAudioTargets);
  const { retryDownloads, cancelDownloads } = useDownloadActions(allAudioTargets);
  const isOnline = useIsOnline();

  if (pendingCount > 0) {
    return {
      icon: 'smartphone',
      message: t('keepOpen'),
      action: { label: t('actions.cancelAll'), onPress: cancelDownloads },
    };
  }
  if (error) {
    const reason = t(isOnline ? `errors.${error}` : 'offline');
    return {
      icon: 'alert-circle',
      tone: 'error',
      message: t('failureNotice', { chapters: formatChapterCount(failedCount), reason }),
      action: { label: t('actions.retryAll'), onPress: retryDownloads },
    };
  }
  return isOnline ? null : { icon: 'wifi-off', message: t('offlineNotice') };
}

/** The state of the audio queue. It is below the list, so that its appearance moves no row. */
export function QueueBanner(): ReactNode {
  const notice = useQueueNotice();
  if (!notice) return null;
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.banner}>
      <ScreenFooter>
        <Notice {...notice} />
      </ScreenFooter>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // At the largest font sizes the notice would otherwise displace the list.
  banner: { flexGrow: 0, maxHeight: '35%' },
});
