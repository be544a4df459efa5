import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { maxContentWidth } from '@/constants/layout';

import { Artwork, getLandscapePreset } from './artwork';

interface LandscapeBannerProps {
  presetIndex: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

// A scene does not reach the sides of a view that is wider than this.
const maxAspectRatio = 4;

export function LandscapeBanner({ presetIndex, style, children }: LandscapeBannerProps): ReactNode {
  const minHeight = Math.min(useWindowDimensions().width, maxContentWidth) / maxAspectRatio;
  return (
    <Artwork preset={getLandscapePreset(presetIndex)} style={[style, { minHeight }]}>
      {children}
    </Artwork>
  );
}
