import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Logo } from '@/components/artwork/logo';
import { Text } from '@/components/text';
import { sceneColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

const inhaleDurationMs = 4000;
const haloSize = 148;

/** The lamp in a halo that expands and contracts at the rate of slow breathing. */
export function BreathingGuide(): ReactNode {
  const { t } = useTranslation('today');
  const scale = useSharedValue(0.9);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(1.15, { duration: inhaleDurationMs }), -1, true));
  }, [scale]);

  return (
    <View style={styles.guide}>
      <View style={styles.lamp}>
        <Animated.View style={[StyleSheet.absoluteFill, haloStyle]}>
          <View style={styles.halo} />
          <View style={[styles.halo, styles.innerHalo]} />
        </Animated.View>
        <Logo size={60} />
      </View>
      <Text color="textSecondary" style={styles.hint}>
        {t('meditation.stillHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { alignItems: 'center', gap: spacing.screen },
  lamp: { width: haloSize, height: haloSize, alignItems: 'center', justifyContent: 'center' },
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.pill,
    backgroundColor: sceneColors.halo,
    opacity: 0.08,
  },
  innerHalo: { margin: spacing.screen },
  hint: { textAlign: 'center' },
});
