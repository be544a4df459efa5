import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icon';
import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import { usePlayer } from '@/data/audio/player-hooks';
import { openNewNote } from '@/features/notes/note-navigation';
import { openImageCard } from '@/lib/navigation';
import type { VerseRange } from '@/lib/scripture/reference';
import { showToast } from '@/lib/toast';

import { formatSelectionText, getSharedTexts } from './selection-text';
import type { Selection } from './selection-text';

interface SelectionAction {
  icon: IconName;
  label: string;
  runAction: () => void;
}

/** Returns the actions that end the selection, in the order of the action bar. */
export function useSelectionActions(
  selection: Selection,
  onStudy: (range: VerseRange) => void
): SelectionAction[] {
  const { t } = useTranslation('reader');
  const { script } = useLocale();
  const { sharing } = useServices();
  const player = usePlayer();
  const { range } = selection;
  const { book, chapter } = range;

  const createImage = (): void => openImageCard(range, getSharedTexts(selection));

  const shareText = (): void => {
    sharing
      .shareText(formatSelectionText(selection, script))
      .catch(() => showToast({ tone: 'error', message: t('actions.shareFailed') }));
  };

  const copyText = (): void => {
    sharing.copyText(formatSelectionText(selection, script)).then(
      () => showToast({ message: t('actions.copied') }),
      () => showToast({ tone: 'error', message: t('actions.copyFailed') })
    );
  };

  const playChapter = (): void => player.playChapter({ book, chapter });

  return [
    { icon: 'edit-3', label: t('actions.note'), runAction: () => openNewNote(range) },
    { icon: 'image', label: t('actions.image'), runAction: createImage },
    { icon: 'share', label: t('actions.share'), runAction: shareText },
    { icon: 'copy', label: t('actions.copy'), runAction: copyText },
    { icon: 'book', label: t('actions.study'), runAction: () => onStudy(range) },
    { icon: 'headphones', label: t('actions.listen'), runAction: playChapter },
  ];
}
