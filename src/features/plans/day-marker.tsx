import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';

import { radii } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import type { DayStatus } from '@/data/plans/plan-progress';

/** A circle whose shape shows `status`: filled, half filled, dashed, ringed or plain. */
export function DayMarker({
  status,
  style,
  children,
}: ViewProps & { status: DayStatus }): ReactNode {
  const { colors } = useTheme();
  const statusStyles: Record<DayStatus, ViewStyle> = {
    done: { backgroundColor: colors.success },
    partial: { backgroundColor: colors.accentContainer },
    missed: {
      backgroundColor: colors.primaryContainer,
      borderColor: colors.primary,
      borderWidth: 1,
      borderStyle: 'dashed',
    },
    due: { borderColor: colors.primary, borderWidth: 2 },
    future: { backgroundColor: colors.background, borderColor: colors.border, borderWidth: 1 },
  };

  return (
    <View style={[styles.marker, statusStyles[status], style]}>
      {status === 'partial' && (
        <View style={[styles.lowerHalf, { backgroundColor: colors.accent }]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  lowerHalf: { position: 'absolute', top: '50%', right: 0, bottom: 0, left: 0, opacity: 0.3 },
});
