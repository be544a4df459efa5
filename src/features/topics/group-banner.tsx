import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LandscapeBanner } from '@/components/artwork/landscape-banner';
import { Text } from '@/components/text';
import { radii, spacing } from '@/constants/layout';

interface GroupBannerProps {
  groupIndex: number;
  title: string;
  introduction: string;
}

export function GroupBanner({ groupIndex, title, introduction }: GroupBannerProps): ReactNode {
  return (
    <LandscapeBanner presetIndex={groupIndex} style={styles.banner}>
      <Text role="heading" variant="title" color="accent" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text>{introduction}</Text>
    </LandscapeBanner>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.xs,
    marginBottom: spacing.md,
    padding: spacing.screen,
    // Keeps the text above the bright horizon.
    paddingBottom: 96,
    borderRadius: radii.card,
  },
});
