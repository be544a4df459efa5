import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadingText } from '@/components/reading-text';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { getClauseInitials } from '@/data/memory/card-text';

/** The first character of each clause of `text`, on tiles of equal size. */
export function CardHint({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  const tileColors = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View style={styles.tiles}>
      {getClauseInitials(text).map((initial, index) => (
        <View key={index} style={[styles.tile, tileColors]}>
          <ReadingText scale={1.15}>{initial}…</ReadingText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  tile: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
