import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { BackupError } from '@/data/backup/backup-error';

interface FailureNoticeProps {
  operation: 'export' | 'import';
  error: Error | null;
  onClose: () => void;
}

export function FailureNotice({ operation, error, onClose }: FailureNoticeProps): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  if (!error) return null;

  const message =
    error instanceof BackupError
      ? t(`${operation}.refused`, { cause: t(`problems.${error.problem.kind}`, error.problem) })
      : t(`${operation}.failed`);

  return (
    <Notice
      tone="error"
      icon="alert-circle"
      message={message}
      action={{ label: t('common:actions.close'), onPress: onClose }}
    />
  );
}
