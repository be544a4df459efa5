import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ReadingText } from '@/components/reading-text';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { TouchableProps } from '@/components/touchable';
import type { ColorName } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { createEnglishQuotation } from '@/data/english/alignment';
import { useAlignedRange } from '@/data/english/english-hooks';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { openPassage } from '@/lib/navigation';
import type { VerseRange } from '@/lib/scripture/reference';

interface PassageLinkProps extends Pick<TouchableProps, 'style'> {
  range: VerseRange;
  quotation: string | undefined;
  /** Precedes the reference. */
  label?: string;
  color?: ColorName;
}

/** Renders nothing unless the English text is installed. */
function EnglishQuotation({ range }: { range: VerseRange }): ReactNode {
  const { data: rows = [] } = useAlignedRange(range);
  const quotation = createEnglishQuotation(rows);
  if (quotation === '') return null;

  return (
    <ReadingText font="latin" scale={0.82}>
      {quotation}
    </ReadingText>
  );
}

export function PassageLink({
  range,
  quotation,
  label,
  color = 'accent',
  style,
}: PassageLinkProps): ReactNode {
  const { t } = useTranslation('topics');
  const { language } = useLocale();
  const reference = useReferenceFormatter().formatRange(range);

  return (
    <Touchable
      accessibilityHint={t('openHint')}
      style={[styles.link, style]}
      onPress={() => openPassage(range)}
    >
      <View style={styles.header}>
        <Text variant="label" color={color} style={styles.reference}>
          {label === undefined ? reference : `${label} · ${reference}`}
        </Text>
        <Icon name="chevron-right" size={16} color={color} />
      </View>
      <ReadingText scale={0.9}>{quotation}</ReadingText>
      {language === 'en' && <EnglishQuotation range={range} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reference: { flex: 1 },
});
