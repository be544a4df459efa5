import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/artwork/artwork';
import { Text } from '@/components/text';
import { radii, spacing } from '@/constants/layout';
import { useSetting } from '@/data/settings/settings-hooks';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { getTimestampDate } from '@/lib/dates/timestamp';

export function BackupStatus(): ReactNode {
  const { t } = useTranslation('backup');
  const lastExportedAt = useSetting('lastExportedAt');
  const formatDate = useDateFormatter();

  return (
    <Artwork preset="sea" style={styles.card}>
      <Text role="heading" variant="heading" color="accent">
        {lastExportedAt === null
          ? t('status.never')
          : t('status.last', {
              date: formatDate(getTimestampDate(lastExportedAt), 'full'),
            })}
      </Text>
      <Text variant="control">{t('status.onlyCopy')}</Text>
    </Artwork>
  );
}

const styles = StyleSheet.create({
  // With a lower minHeight, the scene does not reach the sides of the widest column.
  card: {
    minHeight: 164,
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: 72,
    borderRadius: radii.card,
  },
});
