import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/artwork/artwork';
import { Text } from '@/components/text';
import { radii, spacing } from '@/constants/layout';

export function DownloadHero({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('downloads');
  return (
    <Artwork preset="sea" style={styles.hero}>
      <Text variant="label" color="accent">
        {t('recording')}
      </Text>
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </Artwork>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, padding: spacing.screen, paddingBottom: 72, borderRadius: radii.card },
  title: { fontSize: 22, lineHeight: 32 },
});
