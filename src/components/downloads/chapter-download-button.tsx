import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createAudioTarget } from '@/data/downloads/download';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import type { ChapterReference } from '@/lib/scripture/reference';
import { showToast } from '@/lib/toast';

import { DownloadButton } from './download-button';

/** For a screen without the download banner, whose text this button shows in a toast. */
export function ChapterDownloadButton({ reference }: { reference: ChapterReference }): ReactNode {
  const { t } = useTranslation('downloads');
  const { formatChapter } = useReferenceFormatter();
  return (
    <DownloadButton
      targets={[createAudioTarget(reference)]}
      name={formatChapter(reference)}
      onQueued={() => showToast({ message: t('keepOpen') })}
    />
  );
}
