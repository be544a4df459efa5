import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { IconBadge } from '@/components/icon-badge';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useIsEnglishInstalled } from '@/data/english/english-hooks';

import { EnglishDeleteButton, EnglishDownloadControls } from './english-text-controls';

export function EnglishTextCard(): ReactNode {
  const { t } = useTranslation('downloads');
  const isInstalled = useIsEnglishInstalled();
  if (isInstalled === undefined) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {isInstalled ? <IconBadge icon="check" tone="success" /> : <IconBadge icon="columns" />}
        <View style={styles.heading}>
          <Text variant="strong">{t('english.title')}</Text>
          <Text variant="secondary" color="textSecondary" aria-live="polite">
            {t(isInstalled ? 'english.installed' : 'english.size')}
          </Text>
        </View>
        {isInstalled && <EnglishDeleteButton />}
      </View>
      {!isInstalled && <EnglishDownloadControls />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
});
