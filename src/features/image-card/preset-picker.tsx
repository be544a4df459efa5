import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Artwork, landscapePresets } from '@/components/artwork/artwork';
import type { ArtworkPreset } from '@/components/artwork/artwork';
import { Touchable } from '@/components/touchable';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { playSelectionHaptic } from '@/lib/haptics';

interface PresetPickerProps {
  selectedPreset: ArtworkPreset;
  onSelect: (preset: ArtworkPreset) => void;
}

const presets = [...landscapePresets, 'paper'] as const;

export function PresetPicker({ selectedPreset, onSelect }: PresetPickerProps): ReactNode {
  const { t } = useTranslation('imageCard');
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={t('background')} style={styles.row}>
      {presets.map((preset) => (
        <Touchable
          key={preset}
          role="radio"
          aria-label={t(`presets.${preset}`)}
          aria-checked={preset === selectedPreset}
          style={[
            styles.option,
            { borderColor: preset === selectedPreset ? colors.primary : colors.background },
          ]}
          onPress={() => {
            playSelectionHaptic();
            onSelect(preset);
          }}
        >
          <Artwork preset={preset} style={styles.thumbnail} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -spacing.xs },
  option: { flex: 1, maxWidth: 76, padding: 2, borderWidth: 2, borderRadius: radii.control },
  thumbnail: { aspectRatio: 1, borderRadius: radii.control - 4 },
});
