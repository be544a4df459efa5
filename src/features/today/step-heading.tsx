import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/text';

export function StepHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" aria-live="polite" variant="label" color="accent" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { letterSpacing: 3, textAlign: 'center', textTransform: 'uppercase' },
});
