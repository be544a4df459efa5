import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { Card } from './card';
import { Icon } from './icon';
import type { IconName } from './icon';
import { IconBadge } from './icon-badge';
import type { Tone } from './icon-badge';
import { Text } from './text';

interface LinkCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  onPress: () => void;
}

export function LinkCard({ icon, tone, title, description, onPress }: LinkCardProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {description}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
