import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { minTouchTarget, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import type { ChapterReference } from '@/lib/scripture/reference';

interface ContentsButtonProps {
  reference: ChapterReference;
  /** The book name is abbreviated if the button would exceed this width. */
  maxWidth: number;
}

const maxFontScale = 1.4;
const paddingAndIconWidth = 46;
const characterWidths = { ascii: 8.5, chinese: 16 };

function estimateLabelWidth(label: string): number {
  const chineseCount = label.replace(/[ -~]/g, '').length;
  const asciiCount = label.length - chineseCount;
  return chineseCount * characterWidths.chinese + asciiCount * characterWidths.ascii;
}

export function ContentsButton({ reference, maxWidth }: ContentsButtonProps): ReactNode {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const { formatChapter } = useReferenceFormatter();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  const fullLabel = formatChapter(reference);
  const fullWidth = estimateLabelWidth(fullLabel) * fontScale + paddingAndIconWidth;

  return (
    <Touchable
      aria-label={t('header.contents', { chapter: fullLabel })}
      style={styles.target}
      onPress={() => router.push('/contents')}
    >
      <View style={[styles.pill, { backgroundColor: colors.primaryContainer }]}>
        <Text
          variant="strong"
          color="primary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {fullWidth <= maxWidth ? fullLabel : formatChapter(reference, 'short')}
        </Text>
        <Icon name="chevron-down" size={16} color="primary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: minTouchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 14,
    paddingRight: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
