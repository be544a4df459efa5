import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { useDeleteAudio } from '@/data/downloads/deletion-hooks';
import { allAudioTargets, createBookTargets } from '@/data/downloads/download';
import { useDownloadSummary } from '@/data/downloads/download-hooks';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { formatByteCount } from '@/lib/format-byte-count';

interface DeleteAudioDialogProps {
  isOpen: boolean;
  /** Without a book, all audio is deleted. */
  book?: number;
  onClose: () => void;
}

export function DeleteAudioDialog({ isOpen, book, onClose }: DeleteAudioDialogProps): ReactNode {
  const { t } = useTranslation(['downloads', 'common']);
  const { formatBook } = useReferenceFormatter();
  const { mutate: deleteAudio } = useDeleteAudio();
  const targets = book ? createBookTargets(book) : allAudioTargets;
  const { bytes } = useDownloadSummary(targets);

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={book ? t('deletion.bookTitle', { name: formatBook(book) }) : t('deletion.allTitle')}
      message={t('deletion.message', { size: formatByteCount(bytes) })}
      confirmLabel={t('common:actions.delete')}
      onConfirm={() => deleteAudio(targets)}
      onClose={onClose}
    />
  );
}
