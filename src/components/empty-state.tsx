import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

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
  const size = useIsShortWindow() ? 72 : 148;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <Artwork
        preset={preset}
        style={[
          styles.artwork,
          { width: size, height: size, paddingTop: size / 4, marginBottom: size / 10 },
        ]}
      >
        <Icon name={icon} size={size * 0.27} color="accent" />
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
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  artwork: {
    alignItems: 'center',
    borderRadius: radii.pill,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  message: { fontSize: 15 },
  action: { minWidth: 120, marginTop: spacing.lg },
});
