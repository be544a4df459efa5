import { useTranslation } from 'react-i18next';

import { usePlayerState } from '@/data/audio/player-hooks';
import { getQueueIndex } from '@/data/audio/player-rules';

export function useModeLabel(): string {
  const { t } = useTranslation('audio');
  const mode = usePlayerState((state) => state.mode);
  const queue = usePlayerState((state) => state.queue);
  const chapter = usePlayerState((state) => state.chapter);

  if (mode === 'loop' || !queue || !chapter) return t(`mode.${mode}`);
  return t('mode.queue', { number: getQueueIndex(queue, chapter) + 1, total: queue.length });
}
