import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/components/slider';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';

import { fontSizes } from './card-layout';

interface FontSizeSliderProps {
  fontSize: number;
  /** The largest size at which the text fits. */
  maxFontSize: number;
  onChange: (fontSize: number) => void;
}

export function FontSizeSlider({
  fontSize,
  maxFontSize,
  onChange,
}: FontSizeSliderProps): ReactNode {
  const { t } = useTranslation('imageCard');
  if (maxFontSize === fontSizes.min) return null;

  return (
    <View style={styles.row}>
      <Text aria-hidden variant="secondary">
        {t('fontSample')}
      </Text>
      <Slider
        label={t('fontSize')}
        value={fontSize}
        minimumValue={fontSizes.min}
        maximumValue={maxFontSize}
        step={fontSizes.step}
        style={styles.slider}
        onValueChange={onChange}
      />
      <Text aria-hidden style={styles.largeSample}>
        {t('fontSample')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1 },
  largeSample: { fontSize: 22, lineHeight: 30 },
});
