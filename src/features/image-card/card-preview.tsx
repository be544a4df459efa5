import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { overlayColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { cardSize } from './card-layout';

/** Fills the available space, and passes `children` the largest scale at which the card fits. */
export function CardPreview({ children }: { children: (scale: number) => ReactNode }): ReactNode {
  const [scale, setScale] = useState(0);

  return (
    <View
      testID="card-preview"
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / cardSize.width, layout.height / cardSize.height))
      }
    >
      {scale > 0 && <View style={styles.frame}>{children(scale)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.screen,
    marginVertical: spacing.xs,
  },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.card,
    boxShadow: `0 8px 24px ${overlayColors.shadow}`,
  },
});
