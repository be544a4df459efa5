import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AccessibilityProps } from 'react-native';

import { spacing } from '@/constants/layout';

import { Icon } from './icon';
import type { IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  icon?: IconName;
  description?: string;
  value?: string;
  isDestructive?: boolean;
  /** Replaces the chevron. Null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  icon,
  description,
  value,
  isDestructive,
  onPress,
  trailing = onPress && <Icon name="chevron-right" size={18} color="textSecondary" />,
  ...props
}: ListRowProps): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container {...props} onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.text}>
        <Text color={isDestructive ? 'error' : 'text'}>{title}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="control" color="textSecondary" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, paddingVertical: spacing.md },
  value: { maxWidth: '50%', textAlign: 'right' },
});
