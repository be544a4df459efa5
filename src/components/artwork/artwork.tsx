import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import Svg from 'react-native-svg';

import { artworkGradients, palettes } from '@/constants/colors';
import { ThemeContext, themes } from '@/contexts/theme-context';

import { DunesScene, HillsScene, PastureScene, StarsScene, WaterScene } from './scenes';

export const landscapePresets = ['dawn', 'sea', 'pasture', 'desert', 'night'] as const;

export type ArtworkPreset = keyof typeof artworkGradients;

interface ArtworkProps extends ViewProps {
  preset: ArtworkPreset;
}

/** Cycles through `landscapePresets`. */
export function getLandscapePreset(index: number): ArtworkPreset {
  return landscapePresets[index % landscapePresets.length] ?? landscapePresets[0];
}

function Landscape({ children }: { children: ReactNode }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 400" preserveAspectRatio="xMidYMax meet">
      {children}
    </Svg>
  );
}

function RuledBorder(): ReactNode {
  return (
    <View style={styles.outerRule}>
      <View style={styles.innerRule} />
    </View>
  );
}

// React skips an element whose identity is unchanged, so a scene renders once per mount.
const scenes: Record<ArtworkPreset, ReactNode> = {
  dawn: (
    <Landscape>
      <HillsScene />
    </Landscape>
  ),
  sea: (
    <Landscape>
      <WaterScene />
    </Landscape>
  ),
  pasture: (
    <Landscape>
      <PastureScene />
    </Landscape>
  ),
  desert: (
    <Landscape>
      <DunesScene />
    </Landscape>
  ),
  night: (
    <Landscape>
      <StarsScene />
    </Landscape>
  ),
  paper: <RuledBorder />,
};

/** A view with a scene as its background. `children` receive a theme that is legible on it. */
export function Artwork({ preset, style, children, ...props }: ArtworkProps): ReactNode {
  return (
    <View {...props} style={[styles.container, style]}>
      <LinearGradient
        aria-hidden
        colors={artworkGradients[preset]}
        locations={[0, 0.62, 0.92]}
        style={StyleSheet.absoluteFill}
      >
        {scenes[preset]}
      </LinearGradient>
      <ThemeContext value={preset === 'paper' ? themes.sepia : themes.artwork}>
        {children}
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  outerRule: {
    flex: 1,
    margin: '4.5%',
    padding: '1.2%',
    borderWidth: 2,
    borderColor: palettes.sepia.accent,
    opacity: 0.5,
  },
  innerRule: { flex: 1, borderWidth: 1, borderColor: palettes.sepia.accent },
});
