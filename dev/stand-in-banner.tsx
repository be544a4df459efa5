import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { Text } from '@/components/text';
import { brandColors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

export function StandInBanner(): ReactNode {
  return (
    <Text role="alert" variant="caption" style={styles.banner}>
      Stand-in text, not scripture. Set SCRIPTURE_SOURCE_DIRECTORY or go online, then restart.
    </Text>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: spacing.xs,
    paddingBottom: spacing.xs + (initialWindowMetrics?.insets.bottom ?? 0),
    textAlign: 'center',
    backgroundColor: brandColors.gold,
  },
});
