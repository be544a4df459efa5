import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { ScreenFooter } from '@/components/screen';
import { allAudioTargets } from '@/data/downloads/download';
import { useDownloadActions, useDownloadSummary } from '@/data/downloads/download-hooks';
import { useIsOnline } from '@/hooks/use-is-online';

import { useDownloadText } from './use-download-text';

/** The state of the audio queue. It is below the list, so that its appearance moves no row. */
export function QueueBanner(): ReactNode {
  const { t } = useTranslation('downloads');
  const { formatChapterCount } = useDownloadText();
  const { pendingCount, failedCount, error } = useDownloadSummary(allAudioTargets);
  const { retryDownloads, cancelDownloads } = useDownloadActions(allAudioTargets);
  const isOnline = useIsOnline();

  if (pendingCount > 0) {
    const action = { label: t('actions.cancelAll'), onPress: cancelDownloads };
    return (
      <ScreenFooter>
        <Notice icon="smartphone" message={t('keepOpen')} action={action} />
      </ScreenFooter>
    );
  }
  if (error) {
    const message = t('failureNotice', {
      chapters: formatChapterCount(failedCount),
      reason: t(isOnline ? `errors.${error}` : 'offline'),
    });
    const action = { label: t('actions.retryAll'), onPress: retryDownloads };
    return (
      <ScreenFooter>
        <Notice icon="alert-circle" tone="error" message={message} action={action} />
      </ScreenFooter>
    );
  }
  return (
    !isOnline && (
      <ScreenFooter>
        <Notice icon="wifi-off" message={t('offlineNotice')} />
      </ScreenFooter>
    )
  );
}
