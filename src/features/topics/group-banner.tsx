import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { Artwork, landscapePresets } from '@/components/artwork/artwork';
import { Text } from '@/components/text';
import { maxContentWidth, radii, spacing } from '@/constants/layout';

interface GroupArtworkProps {
  /** The position of the topic or prophecy group, which selects the scene. */
  groupIndex: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface GroupBannerProps {
  groupIndex: number;
  title: string;
  introduction: string;
}

// A scene does not reach the sides of a view that is wider than this.
const maxAspectRatio = 4;

export function GroupArtwork({ groupIndex, style, children }: GroupArtworkProps): ReactNode {
  const preset = landscapePresets[groupIndex % landscapePresets.length] ?? 'dawn';
  const minHeight = Math.min(useWindowDimensions().width, maxContentWidth) / maxAspectRatio;
  return (
    <Artwork preset={preset} style={[style, { minHeight }]}>
      {children}
    </Artwork>
  );
}

export function GroupBanner({ groupIndex, title, introduction }: GroupBannerProps): ReactNode {
  return (
    <GroupArtwork groupIndex={groupIndex} style={styles.banner}>
      <Text role="heading" variant="title" color="accent" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text>{introduction}</Text>
    </GroupArtwork>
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
