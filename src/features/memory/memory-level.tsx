import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { maxMemoryBox } from '@/data/annotations/annotation';

/** A card's box, as filled and outlined dots. */
export function MemoryLevel({ box }: { box: number }): ReactNode {
  const { t } = useTranslation('memory');
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('level', { box, maxBox: maxMemoryBox })}
      style={styles.dots}
    >
      {Array.from({ length: maxMemoryBox }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            { borderColor: colors.accent },
            index < box && { backgroundColor: colors.accent },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 5 },
  dot: { width: 8, height: 8, borderWidth: 1, borderRadius: radii.pill },
});
