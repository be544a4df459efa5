import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { minTouchTarget, radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import type { ChapterReference } from '@/lib/scripture/reference';

import { useFittedChapterLabel } from './use-fitted-chapter-label';

interface ContentsButtonProps {
  reference: ChapterReference;
  /** The book name is abbreviated if the button would exceed this width. */
  maxWidth: number;
}

const labelFontSize = 16;
const paddingAndIconWidth = 46;

export function ContentsButton({ reference, maxWidth }: ContentsButtonProps): ReactNode {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const { formatChapter } = useReferenceFormatter();
  const label = useFittedChapterLabel(reference, labelFontSize, maxWidth - paddingAndIconWidth);

  return (
    <Touchable
      aria-label={t('header.contents', { chapter: formatChapter(reference) })}
      style={styles.target}
      onPress={() => router.navigate('/contents')}
    >
      <View style={[styles.pill, { backgroundColor: colors.primaryContainer }]}>
        <Text
          variant="strong"
          color="primary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {label}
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
