import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { Text } from './text';

export function SectionLabel({ children }: PropsWithChildren): ReactNode {
  return (
    <Text role="heading" variant="label" color="accent" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm },
});
