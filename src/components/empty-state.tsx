import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/layout';

import { Artwork } from './artwork/artwork';
import type { ArtworkPreset } from './artwork/artwork';
import { Button } from './button';
import { Icon } from './icon';
import type { IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  preset?: ArtworkPreset;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Fills the available space with an empty, finished, offline or error state. */
export function EmptyState({
  icon,
  preset = 'dawn',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <Artwork preset={preset} style={styles.artwork}>
        <Icon name={icon} size={40} color="accent" />
      </Artwork>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={[styles.text, styles.message]}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  artwork: {
    width: 148,
    height: 148,
    alignItems: 'center',
    paddingTop: 38,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  message: { fontSize: 15 },
  action: { minWidth: 120, marginTop: spacing.lg },
});
