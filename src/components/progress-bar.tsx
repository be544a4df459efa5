import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';

interface ProgressBarProps {
  /** 0 to 1. */
  progress: number;
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View
        style={[styles.bar, { width: `${progress * 100}%`, backgroundColor: colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
});
