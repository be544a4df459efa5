import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateEnglishText } from '@/data/english/english-hooks';
import { deleteEnglishText } from '@/data/english/english-queries';
import { useUpdateReadingState } from '@/data/reading/reading-store';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { showUndoToast } from '@/lib/toast';

import { deleteAudio, deleteChapterAudio } from './audio-deletion';
import { englishTarget } from './download';
import type { AudioTarget } from './download';
import { useDownloadContext } from './download-lifecycle';
import { findDownloads, removeDownloads } from './download-store';

export function useDeleteAudio(): UseMutationResult<void, Error, readonly AudioTarget[]> {
  const { t } = useTranslation('downloads');
  const context = useDownloadContext();
  return useMutation({
    mutationFn: async (targets) => deleteAudio(context, targets),
    meta: { errorMessage: t('deletion.failed') },
  });
}

/** Shows a toast with Undo. */
export function useDeleteChapterAudio(): UseMutationResult<void, Error, AudioTarget> {
  const { t } = useTranslation('downloads');
  const { formatChapter } = useReferenceFormatter();
  const context = useDownloadContext();
  const { mutate: runUndo } = useMutation({ mutationFn: async (undo: () => void) => undo() });
  return useMutation({
    async mutationFn(target) {
      const restoreChapter = deleteChapterAudio(context, target);
      const message = t('deletion.done', { name: formatChapter(target) });
      showUndoToast(message, () => runUndo(restoreChapter));
    },
    meta: { errorMessage: t('deletion.failed') },
  });
}

/** Also turns Compare off. */
export function useDeleteEnglishText(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('downloads');
  const { recordsDatabase, scriptureDatabase, queryClient } = useDownloadContext();
  const updateReadingState = useUpdateReadingState();
  return useMutation({
    async mutationFn() {
      updateReadingState({ compareMode: 'off', translationShown: 'cuv' });
      await deleteEnglishText(scriptureDatabase);
      removeDownloads(recordsDatabase, findDownloads([englishTarget]));
    },
    onSettled: () => invalidateEnglishText(queryClient),
    meta: { errorMessage: t('deletion.failed') },
  });
}
