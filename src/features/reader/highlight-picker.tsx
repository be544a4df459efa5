import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HighlightSwatch } from '@/components/highlight-swatch';
import { IconButton } from '@/components/icon-button';
import { useTheme } from '@/contexts/theme-context';
import { highlightColors } from '@/data/annotations/annotation';
import type { HighlightColor } from '@/data/annotations/annotation';

interface HighlightPickerProps {
  selectedColor: HighlightColor | 'mixed' | null;
  onSelect: (color: HighlightColor | null) => void;
}

export function HighlightPicker({ selectedColor, onSelect }: HighlightPickerProps): ReactNode {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('actions.highlight')} style={styles.group}>
      {highlightColors.map((color) => (
        <HighlightSwatch
          key={color}
          color={color}
          isSelected={color === selectedColor}
          onPress={() => onSelect(color)}
        />
      ))}
      <IconButton
        role="radio"
        aria-checked={selectedColor === null}
        icon="slash"
        size={20}
        color="textSecondary"
        label={t('actions.noHighlight')}
        style={[styles.noColor, { borderColor: colors.border }]}
        onPress={() => onSelect(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', justifyContent: 'space-between' },
  noColor: { borderWidth: 1 },
});
