import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/sheet';
import { Slider } from '@/components/slider';
import { Text } from '@/components/text';
import { ThemePicker } from '@/components/theme-picker';
import { spacing } from '@/constants/layout';
import { fontSizeRange, lineSpacingRange } from '@/data/reading/reading-state';
import { useReadingState, useUpdateReadingState } from '@/data/reading/reading-store';

const sliderRanges = {
  fontSize: { ...fontSizeRange, decimalCount: 0 },
  lineSpacing: { ...lineSpacingRange, decimalCount: 1 },
};

function SettingSlider({ setting }: { setting: keyof typeof sliderRanges }): ReactNode {
  const { t } = useTranslation('reader');
  const value = useReadingState((state) => state[setting]);
  const updateReadingState = useUpdateReadingState();
  const { min, max, step, decimalCount } = sliderRanges[setting];

  // The slider reports floats such as 2.0000001, which the stored state's schema rejects.
  const changeValue = (sliderValue: number): void => {
    const roundedValue = Number(sliderValue.toFixed(decimalCount));
    if (roundedValue !== value) updateReadingState({ [setting]: roundedValue });
  };

  return (
    <View style={styles.row}>
      <Text aria-hidden variant="control" style={styles.label}>
        {t(`settings.${setting}`)}
      </Text>
      <Slider
        label={t(`settings.${setting}`)}
        aria-valuetext={value.toFixed(decimalCount)}
        tapToSeek
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={value}
        style={styles.slider}
        onValueChange={changeValue}
      />
      <Text variant="strong" style={styles.value}>
        {value.toFixed(decimalCount)}
      </Text>
    </View>
  );
}

/** The backdrop is transparent, so the chapter behind the sheet is the live preview. */
export function ReadingSettingsSheet(props: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation('reader');
  return (
    <Sheet {...props} title={t('settings.title')} backdrop="transparent">
      <View>
        <SettingSlider setting="fontSize" />
        <SettingSlider setting="lineSpacing" />
      </View>
      <ThemePicker />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { minWidth: 56 },
  slider: { flex: 1 },
  value: { minWidth: 32, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
