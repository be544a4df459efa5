import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { StackHeader } from '@/components/header';
import { Notice } from '@/components/notice';
import { Screen, ScreenFooter } from '@/components/screen';
import { ScreenList } from '@/components/screen-list';
import { spacing } from '@/constants/layout';
import { useApplyImport } from '@/data/backup/backup-hooks';
import type { PendingImport } from '@/data/backup/backup-hooks';
import type { ImportResult } from '@/data/backup/import-backup';
import { getConflictKey, getResolution } from '@/data/backup/merge/conflict';
import type { Resolutions } from '@/data/backup/merge/conflict';
import { recordTypes } from '@/data/backup/merge/merge-records';
import { useBackHandler } from '@/hooks/use-back-handler';

import { BulkResolutionPicker } from './bulk-resolution-picker';
import { ConflictCard } from './conflict-card';
import { ImportSummary } from './import-summary';

interface ImportPreviewScreenProps {
  pendingImport: PendingImport;
  onImported: (result: ImportResult) => void;
  onClose: () => void;
}

export function ImportPreviewScreen({
  pendingImport,
  onImported,
  onClose,
}: ImportPreviewScreenProps): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const { backup, preview } = pendingImport;
  const applyImport = useApplyImport(backup);
  const [resolutions, setResolutions] = useState<Resolutions>(new Map());
  const conflicts = useMemo(
    () => recordTypes.flatMap((type) => preview[type].conflicts),
    [preview]
  );
  const hasChanges = conflicts.length > 0 || recordTypes.some((type) => preview[type].newCount > 0);

  // Closing would not cancel a running import, although it would appear to.
  const closePreview = (): void => {
    if (!applyImport.isPending) onClose();
  };
  useBackHandler(closePreview, useIsFocused());

  return (
    <Screen>
      <StackHeader title={t('preview.title')} onBack={closePreview} />
      <ScreenList
        data={conflicts}
        keyExtractor={getConflictKey}
        getItemType={({ type }) => type}
        ListHeaderComponent={
          <View style={styles.header}>
            <ImportSummary {...pendingImport} />
            {conflicts.length > 0 ? (
              <BulkResolutionPicker
                conflicts={conflicts}
                resolutions={resolutions}
                onChange={setResolutions}
              />
            ) : (
              <Notice
                tone="success"
                icon="check-circle"
                message={t(hasChanges ? 'preview.noConflicts' : 'preview.nothingNew')}
              />
            )}
          </View>
        }
        renderItem={({ item: conflict }) => (
          <ConflictCard
            conflict={conflict}
            resolution={getResolution(conflict, resolutions)}
            onSelect={(resolution) =>
              setResolutions(new Map(resolutions).set(getConflictKey(conflict), resolution))
            }
          />
        )}
      />
      <ScreenFooter>
        {hasChanges ? (
          <Button
            label={t('preview.apply')}
            isBusy={applyImport.isPending}
            onPress={() => applyImport.mutate(resolutions, { onSuccess: onImported })}
          />
        ) : (
          <Button label={t('common:actions.done')} onPress={onClose} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.md },
});
