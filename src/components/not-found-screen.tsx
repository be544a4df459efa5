import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openTab } from '@/lib/navigation';

import { EmptyState } from './empty-state';
import { Screen } from './screen';

/** Shown for an unknown path, invalid route parameters or a deleted record. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass"
        preset="desert"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => openTab('/') }}
      />
    </Screen>
  );
}
