import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/contexts/theme-context';

const strokeWidth = 3;

/** A decorative ring over its parent, whose width and height are `size`. `progress` is 0 to 1. */
export function ProgressRing({ progress, size }: { progress: number; size: number }): ReactNode {
  const { colors } = useTheme();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
      <Circle {...circle} stroke={colors.border} />
      <Circle
        {...circle}
        stroke={colors.primary}
        strokeDasharray={[circumference, circumference]}
        strokeDashoffset={circumference * (1 - progress)}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}
