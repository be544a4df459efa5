import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { openTab } from '@/lib/navigation';

export function NoFavoritesState(): ReactNode {
  const { t } = useTranslation('memory');
  return (
    <EmptyState
      icon="layers"
      preset="desert"
      title={t('noFavorites.title')}
      message={t('noFavorites.message')}
      action={{ label: t('noFavorites.action'), onPress: () => openTab('/bible') }}
    />
  );
}
