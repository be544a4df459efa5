import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { scriptureFonts } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import type { VerseRange } from '@/lib/scripture/reference';

interface StudyHeaderProps {
  range: VerseRange;
  verse: number;
  onChangeVerse: (verse: number) => void;
  onClose: () => void;
}

export function StudyHeader({ range, verse, onChangeVerse, onClose }: StudyHeaderProps): ReactNode {
  const { t } = useTranslation(['study', 'common']);
  const { script } = useLocale();
  const { formatVerse } = useReferenceFormatter();

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="heading"
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
        style={[styles.title, { fontFamily: scriptureFonts[script].bold }]}
      >
        {formatVerse({ ...range, verse })}
      </Text>
      {range.verseEnd > range.verseStart && (
        <>
          <IconButton
            icon="chevron-left"
            color="primary"
            label={t('previousVerse')}
            disabled={verse === range.verseStart}
            onPress={() => onChangeVerse(verse - 1)}
          />
          <IconButton
            icon="chevron-right"
            color="primary"
            label={t('nextVerse')}
            disabled={verse === range.verseEnd}
            onPress={() => onChangeVerse(verse + 1)}
          />
        </>
      )}
      <IconButton icon="x" size={20} label={t('common:actions.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
