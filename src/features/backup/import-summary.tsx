import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/divider';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import type { PendingImport } from '@/data/backup/backup-hooks';
import { recordTypes } from '@/data/backup/merge/merge-records';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { getTimestampDate } from '@/lib/dates/timestamp';

import { FileCard } from './file-card';

const columns = [
  { name: 'newCount', color: 'success' },
  { name: 'identicalCount', color: 'textSecondary' },
  { name: 'conflictCount', color: 'error' },
] as const;

const maxFontScale = 1.3;

export function ImportSummary({ fileName, backup, preview }: PendingImport): ReactNode {
  const { t } = useTranslation('backup');
  const formatDate = useDateFormatter();
  const date = formatDate(getTimestampDate(backup.exportedAt), 'full');

  return (
    <FileCard icon="file" title={fileName} description={t('preview.exportedAt', { date })}>
      <Divider />
      <View aria-hidden style={styles.row}>
        <View style={styles.type} />
        {columns.map(({ name, color }) => (
          <Text
            key={name}
            variant="secondary"
            color={color}
            maxFontSizeMultiplier={maxFontScale}
            style={styles.count}
          >
            {t(`preview.${name}`)}
          </Text>
        ))}
      </View>
      <View style={styles.rows}>
        {recordTypes.map((type) => {
          const { newCount, identicalCount, conflicts } = preview[type];
          const counts = { newCount, identicalCount, conflictCount: conflicts.length };
          const label = t('preview.row', { type: t(`types.${type}`), ...counts });
          return (
            <View key={type} accessible aria-label={label} style={styles.row}>
              <Text variant="control" maxFontSizeMultiplier={maxFontScale} style={styles.type}>
                {t(`types.${type}`)}
              </Text>
              {columns.map(({ name, color }) => (
                <Text
                  key={name}
                  variant="control"
                  color={counts[name] > 0 ? color : 'textSecondary'}
                  maxFontSizeMultiplier={maxFontScale}
                  style={[styles.count, counts[name] > 0 && styles.positiveCount]}
                >
                  {counts[name] > 0 ? counts[name] : '–'}
                </Text>
              ))}
            </View>
          );
        })}
      </View>
    </FileCard>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  type: { flex: 1.25 },
  count: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  positiveCount: { fontWeight: '700' },
});
