import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { artworkGradients } from '@/constants/colors';
import { ThemeContext, themes } from '@/contexts/theme-context';
import { useIsTablet } from '@/hooks/use-is-tablet';

import { Artwork } from './artwork';
import type { ArtworkPreset } from './artwork';

interface LandscapePanelProps extends ViewProps {
  preset: ArtworkPreset;
  /** An opaque control, drawn over the terrain. */
  footer?: ReactNode;
}

/** The lower fraction of a gradient, where white text has a contrast below 4.5:1. */
const terrainFraction = 0.36;

/** Artwork whose sky extends with `children`, so that text of any length stays off the horizon. */
export function LandscapePanel({
  preset,
  footer,
  style,
  children,
  ...props
}: LandscapePanelProps): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const artworkHeight = Math.min(useIsTablet() ? 440 : 330, windowHeight * 0.6);
  const [skyColor] = artworkGradients[preset];

  return (
    <View {...props} style={[styles.panel, { backgroundColor: skyColor }, style]}>
      <Artwork preset={preset} style={[styles.artwork, { maxHeight: artworkHeight }]} />
      <ThemeContext value={themes.artwork}>
        <View style={styles.sky}>{children}</View>
        <View style={[styles.terrain, { minHeight: artworkHeight * terrainFraction }]}>
          {footer}
        </View>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  artwork: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '100%' },
  sky: { flexGrow: 1, justifyContent: 'center' },
  terrain: { justifyContent: 'flex-end' },
});
