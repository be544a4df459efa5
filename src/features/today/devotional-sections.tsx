import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { IconBadge } from '@/components/icon-badge';
import { Notice } from '@/components/notice';
import { ReadingText } from '@/components/reading-text';
import { Text } from '@/components/text';
import { radii, spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { useTheme } from '@/contexts/theme-context';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { openPassage } from '@/lib/navigation';

import type { DatedDevotional } from './devotional-loader';
import { DevotionalPassage } from './devotional-passage';
import { SectionHeading } from './section-heading';

const proseScale = 0.9;

function PassageSection({ devotional }: { devotional: DatedDevotional }): ReactNode {
  const { t } = useTranslation('today');
  const { language } = useLocale();
  const { formatRange } = useReferenceFormatter();

  return (
    <>
      <SectionHeading title={t('sections.passage')}>
        <Text variant="label" color="accent">
          {formatRange(devotional.passage)}
        </Text>
      </SectionHeading>
      {language === 'en' && !devotional.isEnglishShown && (
        <Notice
          icon="download"
          message={t('passage.englishNotice')}
          action={{ label: t('passage.openSettings'), onPress: () => router.navigate('/settings') }}
        />
      )}
      <DevotionalPassage devotional={devotional} />
      <Chip
        icon="book-open"
        label={t('passage.openReader')}
        onPress={() => openPassage(devotional.passage)}
        style={styles.readerLink}
      />
    </>
  );
}

/** The passage, reflection, questions, prayer and practice. */
export function DevotionalSections({ devotional }: { devotional: DatedDevotional }): ReactNode {
  const { t } = useTranslation('today');
  const { colors } = useTheme();

  return (
    <>
      <PassageSection devotional={devotional} />

      <SectionHeading title={t('sections.reflection')} />
      <ReadingText font="content" scale={proseScale}>
        {devotional.reflection}
      </ReadingText>

      <SectionHeading title={t('sections.questions')} />
      {devotional.questions.map((question, index) => (
        <View key={question} style={styles.question}>
          <Text variant="heading" color="accent" style={styles.questionNumber}>
            {index + 1}
          </Text>
          <ReadingText font="system" scale={0.85} style={styles.rowText}>
            {question}
          </ReadingText>
        </View>
      ))}

      <View style={[styles.prayer, { backgroundColor: colors.primaryContainer }]}>
        <Text role="heading" variant="label" color="primary">
          {t('sections.prayer')}
        </Text>
        <ReadingText font="content" scale={proseScale}>
          {devotional.prayer}
        </ReadingText>
      </View>

      <Card style={styles.practice}>
        <IconBadge icon="compass" tone="success" />
        <View style={styles.rowText}>
          <Text role="heading" variant="strong">
            {t('sections.practice')}
          </Text>
          <ReadingText font="system" scale={0.8} color="textSecondary">
            {devotional.practice}
          </ReadingText>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  readerLink: { alignSelf: 'flex-start' },
  question: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  questionNumber: { minWidth: 14 },
  rowText: { flex: 1 },
  prayer: { gap: spacing.xs, marginTop: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  practice: { flexDirection: 'row', gap: spacing.md },
});
