import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { minTouchTarget, spacing } from '@/constants/layout';

interface SectionHeadingProps {
  title: string;
  /** Shown at the trailing edge, or below the title if it does not fit. */
  children?: ReactNode;
}

export function SectionHeading({ title, children }: SectionHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: minTouchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
  },
});
