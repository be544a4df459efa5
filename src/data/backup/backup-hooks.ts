import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/contexts/locale-context';
import { useServices } from '@/contexts/services-context';
import { invalidateRecords } from '@/data/query/record-hooks';
import { loadReadingState } from '@/data/reading/reading-store';
import { useRequestNotificationPermission } from '@/data/reminders/permission-hooks';
import { useUpdateSettings } from '@/data/settings/settings-hooks';
import { toCalendarDate } from '@/lib/dates/calendar-date';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';

import type { Backup } from './backup';
import { exportBackup } from './export-backup';
import { exportMarkdown } from './export-markdown';
import { applyImport, previewImport } from './import-backup';
import type { ImportPreview, ImportResult } from './import-backup';
import type { Resolutions } from './merge/conflict';
import { recordTypes } from './merge/merge-records';
import { readBackupFile } from './parse-backup';

export interface PendingImport {
  fileName: string;
  backup: Backup;
  preview: ImportPreview;
}

export function useExportBackup(): UseMutationResult<void, Error, void> {
  const { recordsDatabase, sharing } = useServices();
  const updateSettings = useUpdateSettings();
  return useMutation({
    meta: { errorMessage: null },
    async mutationFn() {
      const exportedAt = getCurrentTimestamp();
      await sharing.shareTextFile({
        name: `lamplight-backup-${toCalendarDate(new Date())}.json`,
        mimeType: 'application/json',
        text: await exportBackup(recordsDatabase, exportedAt),
      });
      updateSettings.mutate({ lastExportedAt: exportedAt });
    },
  });
}

export function useExportMarkdown(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('backup');
  const { recordsDatabase, scriptureDatabase, sharing } = useServices();
  const locale = useLocale();
  return useMutation({
    meta: { errorMessage: t('export.failed') },
    mutationFn: async () =>
      sharing.shareTextFile({
        name: `lamplight-journal-${toCalendarDate(new Date())}.md`,
        mimeType: 'text/markdown',
        text: await exportMarkdown({ recordsDatabase, scriptureDatabase, ...locale }),
      }),
  });
}

/** Picks, validates and previews a file. The result is null if the user cancels. */
export function usePickBackup(): UseMutationResult<PendingImport | null, Error, void> {
  const { recordsDatabase, sharing, createId } = useServices();
  return useMutation({
    meta: { errorMessage: null },
    // Releases the parsed file as soon as the preview closes.
    gcTime: 0,
    async mutationFn() {
      const file = await sharing.pickFile();
      if (!file) return null;
      const backup = await readBackupFile(file);
      const preview = await previewImport(recordsDatabase, backup.records, createId);
      return { fileName: file.name, backup, preview };
    },
  });
}

export function useApplyImport(
  backup: Backup
): UseMutationResult<ImportResult, Error, Resolutions> {
  const { t } = useTranslation('backup');
  const { recordsDatabase, createId } = useServices();
  const queryClient = useQueryClient();
  const requestPermission = useRequestNotificationPermission();
  return useMutation({
    meta: { errorMessage: t('import.failed') },
    async mutationFn(resolutions) {
      const result = await applyImport(recordsDatabase, backup, { resolutions, createId });
      await loadReadingState(recordsDatabase);
      await invalidateRecords(queryClient, [...recordTypes, 'planDays']);
      if (result.hasReminders) requestPermission();
      return result;
    },
  });
}
