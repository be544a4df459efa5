import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { minTouchTarget, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';

import { Icon } from './icon';
import type { IconName } from './icon';
import type { Tone } from './icon-badge';
import { Text } from './text';
import { Touchable } from './touchable';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

const minInlineActionWidth = 300;

/** An inline message with an optional action, which moves below it at large font sizes. */
export function Notice({
  message,
  icon = 'info',
  tone = 'accent',
  action,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < minInlineActionWidth;

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} size={18} color={tone} />
      <View style={[styles.content, isStacked && styles.stackedContent]}>
        <Text variant="control" aria-live="polite" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="control" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  stackedContent: { flexDirection: 'column', alignItems: 'flex-start' },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 14 },
  action: {
    minWidth: minTouchTarget,
    minHeight: minTouchTarget,
    justifyContent: 'center',
  },
  actionLabel: { fontWeight: '700', textAlign: 'right' },
});
