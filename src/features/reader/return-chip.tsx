import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { overlayColors } from '@/constants/colors';
import { minTouchTarget, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import type { VerseReference } from '@/lib/scripture/reference';

interface ReturnChipProps {
  position: VerseReference;
  onReturn: (position: VerseReference) => void;
  onDismiss: () => void;
}

export const returnChipInset = minTouchTarget + spacing.md;

/** Floats over the bottom of the text. */
export function ReturnChip({ position, onReturn, onDismiss }: ReturnChipProps): ReactNode {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const { formatVerse } = useReferenceFormatter();

  return (
    <View style={[styles.chip, { backgroundColor: colors.primary }]}>
      <Touchable style={styles.action} onPress={() => onReturn(position)}>
        <Icon name="corner-up-left" size={16} color="onPrimary" />
        <Text variant="control" color="onPrimary" maxFontSizeMultiplier={1.4} style={styles.label}>
          {t('returnChip.label', { reference: formatVerse(position, 'short') })}
        </Text>
      </Touchable>
      <IconButton
        icon="x"
        size={16}
        color="onPrimary"
        label={t('returnChip.dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    bottom: spacing.md,
    maxWidth: '94%',
    alignSelf: 'center',
    flexDirection: 'row',
    borderRadius: radii.pill,
    boxShadow: `0 4px 16px ${overlayColors.shadow}`,
  },
  action: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  label: { flexShrink: 1, fontWeight: '700' },
});
