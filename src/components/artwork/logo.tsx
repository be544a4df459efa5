import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100" fill={colors.accent}>
        <Path d="M50 10C55 23 65 30 65 42A15 15 0 0 1 35 42C35 30 46 25 50 10Z" />
        <Path d="M48 72C38 63 24 61 10 63V71C24 69 38 71 48 80ZM52 72C62 63 76 61 90 63V71C76 69 62 71 52 80Z" />
        <Path
          opacity={0.55}
          d="M48 84C38 76 26 74 16 75V80C27 79 38 81 48 89ZM52 84C62 76 74 74 84 75V80C73 79 62 81 52 89Z"
        />
      </Svg>
    </View>
  );
}
