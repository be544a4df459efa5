import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/artwork/artwork';
import { Text } from '@/components/text';
import { radii, spacing } from '@/constants/layout';

interface DownloadHeroProps {
  title: string;
  titleFontFamily: string;
  detail: string;
}

export function DownloadHero({ title, titleFontFamily, detail }: DownloadHeroProps): ReactNode {
  const { t } = useTranslation('audio');
  return (
    <Artwork preset="sea" style={styles.hero}>
      <Text variant="label" color="accent">
        {t('recording')}
      </Text>
      <Text variant="heading" style={[styles.title, { fontFamily: titleFontFamily }]}>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {detail}
      </Text>
    </Artwork>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, padding: spacing.screen, paddingBottom: 72, borderRadius: radii.card },
  title: { fontSize: 22, lineHeight: 32 },
});
