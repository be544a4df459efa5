import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palettes } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { themePreferences } from '@/data/reading/reading-state';
import { useReadingState, useUpdateReadingState } from '@/data/reading/reading-store';
import { playSelectionHaptic } from '@/lib/haptics';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedTheme = useReadingState((state) => state.theme);
  const updateReadingState = useUpdateReadingState();

  return (
    <View role="radiogroup" style={styles.group}>
      {themePreferences.map((theme) => {
        const isSelected = theme === selectedTheme;
        const palette = theme === 'system' ? colors : palettes[theme];
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`themes.${theme}`)}
            style={styles.option}
            onPress={() => {
              playSelectionHaptic();
              updateReadingState({ theme });
            }}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: palette.background, borderColor: colors.border },
                isSelected && { borderWidth: 2.5, borderColor: colors.primary },
              ]}
            >
              {theme === 'system' ? (
                <Icon name="smartphone" />
              ) : (
                <Text variant="heading" style={{ color: palette.text }}>
                  {t('themes.sample')}
                </Text>
              )}
            </View>
            <Text
              variant="secondary"
              color={isSelected ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.4}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {t(`themes.${theme}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, gap: spacing.xs },
  swatch: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  label: { textAlign: 'center' },
  selectedLabel: { fontWeight: '700' },
});
