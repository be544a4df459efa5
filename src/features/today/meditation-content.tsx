import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/divider';
import { ReadingText } from '@/components/reading-text';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';

import { BreathingGuide } from './breathing-guide';
import type { DatedDevotional } from './devotional-loader';
import { DevotionalPassage } from './devotional-passage';
import { JournalEditor } from './journal-editor';
import type { MeditationPage } from './meditation-pages';
import { MeditationPrompt } from './meditation-prompt';
import { SilenceTimer } from './silence-timer';

interface MeditationContentProps {
  devotional: DatedDevotional;
  page: MeditationPage;
}

function ReadStep({ devotional }: { devotional: DatedDevotional }): ReactNode {
  const { t } = useTranslation('today');
  const { formatRange } = useReferenceFormatter();

  return (
    <>
      <View>
        <Text variant="heading" style={styles.centered}>
          {formatRange(devotional.passage)}
        </Text>
        <Text variant="control" color="textSecondary" style={styles.centered}>
          {t('meditation.readHint')}
        </Text>
      </View>
      <DevotionalPassage devotional={devotional} />
      <Divider />
      <Text role="heading" variant="heading" color="accent" style={styles.centered}>
        {devotional.title}
      </Text>
      <ReadingText font="content" scale={0.9} color="textSecondary">
        {devotional.reflection}
      </ReadingText>
    </>
  );
}

function StepBody({ devotional, page }: MeditationContentProps): ReactNode {
  const { t } = useTranslation('today');

  switch (page.step) {
    case 'still':
      return (
        <>
          <MeditationPrompt text={t('meditation.stillPrompt')} />
          <BreathingGuide />
        </>
      );
    case 'read':
      return <ReadStep devotional={devotional} />;
    case 'meditate':
      return (
        <>
          <MeditationPrompt text={devotional.questions[page.questionIndex]} />
          <SilenceTimer />
        </>
      );
    case 'pray':
      return <MeditationPrompt text={devotional.prayer} />;
    case 'practice':
      return <MeditationPrompt text={devotional.practice} />;
    case 'write':
      return (
        <View style={styles.journal}>
          <MeditationPrompt text={t('meditation.writePrompt')} />
          <JournalEditor date={devotional.date} />
        </View>
      );
  }
}

export function MeditationContent({ devotional, page }: MeditationContentProps): ReactNode {
  const { t } = useTranslation('today');
  return (
    <>
      <Text role="heading" aria-live="polite" variant="label" color="accent" style={styles.label}>
        {t(`meditation.steps.${page.step}`)}
        {page.step === 'meditate' && ` ${page.questionIndex + 1}/${devotional.questions.length}`}
      </Text>
      <StepBody devotional={devotional} page={page} />
    </>
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 3, textAlign: 'center', textTransform: 'uppercase' },
  centered: { textAlign: 'center' },
  journal: { gap: spacing.md },
});
