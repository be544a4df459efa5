import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  kind: 'read' | 'render' | 'startup';
  onRetry: () => void;
}

export function ErrorState({ kind, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      preset="night"
      title={t(`errors.${kind}Title`)}
      message={t(`errors.${kind}`)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
