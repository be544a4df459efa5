import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

interface StepPanesProps {
  /** Shown below `children`, or beside them if the window is too short for both. */
  accessory: ReactNode;
  children: ReactNode;
}

export function StepPanes({ accessory, children }: StepPanesProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.stack, isShortWindow && styles.row]}>
      <View style={[styles.stack, isShortWindow && styles.textPane]}>{children}</View>
      <View style={isShortWindow && styles.accessoryPane}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.screen },
  row: { flexDirection: 'row', marginVertical: -spacing.lg },
  textPane: { flex: 1, justifyContent: 'center', paddingVertical: spacing.lg },
  accessoryPane: { width: '40%', justifyContent: 'center' },
});
