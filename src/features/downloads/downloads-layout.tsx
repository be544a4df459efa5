import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { MiniPlayer } from '@/components/player/mini-player';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { allAudioTargets, createBookTargets } from '@/data/downloads/download';
import { useDownloadSummary } from '@/data/downloads/download-hooks';
import { useDownloadRecovery } from '@/data/downloads/download-lifecycle';

import { DeleteAudioDialog } from './delete-audio-dialog';
import { QueueBanner } from './queue-banner';

interface DownloadsLayoutProps {
  /** The book that the header's delete action applies to. Without it, all books. */
  book?: number;
  children: ReactNode;
}

export function DownloadsLayout({ book, children }: DownloadsLayoutProps): ReactNode {
  const { t } = useTranslation('downloads');
  const recovery = useDownloadRecovery();
  const { doneCount } = useDownloadSummary(book ? createBookTargets(book) : allAudioTargets);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen>
      <StackHeader title={t('title')}>
        {doneCount > 0 && (
          <IconButton
            icon="trash-2"
            size={20}
            label={t(book ? 'actions.deleteBook' : 'actions.deleteAll')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </StackHeader>
      <QueryContent query={recovery}>{() => children}</QueryContent>
      <QueueBanner />
      <MiniPlayer />
      <DeleteAudioDialog isOpen={isConfirming} book={book} onClose={() => setIsConfirming(false)} />
    </Screen>
  );
}
