import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { ReadingText } from '@/components/reading-text';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { minTouchTarget, spacing } from '@/constants/layout';
import {
  createChineseQuotation,
  createEnglishQuotation,
  selectRangeRows,
} from '@/data/english/alignment';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { openImageCard } from '@/lib/navigation';
import { getMergedRange } from '@/lib/scripture/reference';

import type { DatedDevotional } from './devotional-loader';

/** Three lines of Chinese on a phone. Longer text uses the smaller font size. */
const maxShortTextLength = 50;

export function KeyVerse({ devotional }: { devotional: DatedDevotional }): ReactNode {
  const { t } = useTranslation('today');
  const { formatRange } = useReferenceFormatter();
  const { passage, keyVerse, verses, isEnglishShown } = devotional;

  const range = getMergedRange({ book: passage.book, chapter: passage.chapter, verse: keyVerse });
  const rows = selectRangeRows(verses, range);
  const text = isEnglishShown ? createEnglishQuotation(rows) : createChineseQuotation(rows);

  return (
    <>
      <ReadingText
        font={isEnglishShown ? 'latin' : 'scripture'}
        style={text.length > maxShortTextLength ? styles.longText : styles.shortText}
      >
        {text}
      </ReadingText>
      <Touchable
        aria-label={t('hero.share', { reference: formatRange(range) })}
        onPress={() => openImageCard(range, isEnglishShown ? 'web' : 'cuv')}
        style={styles.reference}
      >
        <Text variant="control" style={styles.referenceLabel}>
          {formatRange(range)}
        </Text>
        <Icon name="share" size={16} color="accent" />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  shortText: { fontSize: 19, lineHeight: 33 },
  longText: { fontSize: 17, lineHeight: 28 },
  reference: {
    minHeight: minTouchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  referenceLabel: { flexShrink: 1 },
});
