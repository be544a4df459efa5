import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenColumn } from '@/components/screen';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';

export function PassageBoundary({ edge }: { edge: 'start' | 'end' }): ReactNode {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const rule = <View style={[styles.rule, { backgroundColor: colors.accent }]} />;

  return (
    <ScreenColumn style={styles.boundary}>
      {rule}
      <Text variant="label" color="accent" style={styles.label}>
        {t(`passage.${edge}`)}
      </Text>
      {rule}
    </ScreenColumn>
  );
}

const styles = StyleSheet.create({
  boundary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  rule: { flex: 1, height: 1, opacity: 0.35 },
  label: { flexShrink: 1, textAlign: 'center' },
});
