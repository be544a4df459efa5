import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import type { Tone } from '@/components/icon-badge';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';

interface FileCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  children: ReactNode;
}

export function FileCard({ icon, tone, title, description, children }: FileCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={icon} tone={tone} />
        <View style={styles.text}>
          <Text role="heading" variant="strong">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
