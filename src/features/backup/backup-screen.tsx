import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { StackHeader } from '@/components/header';
import { LinkCard } from '@/components/link-card';
import { Notice } from '@/components/notice';
import { NotificationPermissionNotice } from '@/components/notification-permission-notice';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/screen';
import { useExportBackup, useExportMarkdown, usePickBackup } from '@/data/backup/backup-hooks';
import type { ImportResult } from '@/data/backup/import-backup';
import { playCompletionHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';

import { BackupStatus } from './backup-status';
import { FailureNotice } from './failure-notice';
import { FileCard } from './file-card';
import { ImportPreviewScreen } from './import-preview-screen';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation('backup');
  const exportBackup = useExportBackup();
  const exportMarkdown = useExportMarkdown();
  const pickBackup = usePickBackup();
  const [hasImportedReminders, setHasImportedReminders] = useState(false);

  const finishImport = ({ hasReminders }: ImportResult): void => {
    playCompletionHaptic();
    showToast({ message: t('import.done') });
    setHasImportedReminders(hasReminders);
    pickBackup.reset();
  };

  if (pickBackup.data) {
    return (
      <ImportPreviewScreen
        pendingImport={pickBackup.data}
        onImported={finishImport}
        onClose={pickBackup.reset}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScreenScrollView>
        {hasImportedReminders && <NotificationPermissionNotice />}
        <BackupStatus />
        <FileCard
          icon="upload"
          title={t('export.backup.title')}
          description={t('export.backup.description')}
        >
          <Notice icon="unlock" message={t('export.warning')} />
          <Button
            label={t('export.backup.action')}
            isBusy={exportBackup.isPending}
            onPress={() => exportBackup.mutate()}
          />
        </FileCard>
        <FileCard
          icon="download"
          tone="success"
          title={t('import.title')}
          description={t('import.description')}
        >
          <Button
            variant="secondary"
            label={t('import.action')}
            isBusy={pickBackup.isPending}
            onPress={() => pickBackup.mutate()}
          />
        </FileCard>
        <LinkCard
          icon="file-text"
          tone="accent"
          title={t('export.markdown.title')}
          description={t('export.markdown.description')}
          onPress={() => {
            if (!exportMarkdown.isPending) exportMarkdown.mutate();
          }}
        />
      </ScreenScrollView>
      {(exportBackup.isError || pickBackup.isError) && (
        <ScreenFooter>
          <FailureNotice
            operation="export"
            error={exportBackup.error}
            onClose={exportBackup.reset}
          />
          <FailureNotice operation="import" error={pickBackup.error} onClose={pickBackup.reset} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
