import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/divider';
import { ReadingText } from '@/components/reading-text';
import { Text } from '@/components/text';
import { scriptureFonts } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';

import { BreathingGuide } from './breathing-guide';
import type { DatedDevotional } from './devotional-loader';
import { DevotionalPassage } from './devotional-passage';
import { JournalEditor } from './journal-editor';
import { MeditateStep } from './meditate-step';
import type { MeditationPage } from './meditation-pages';
import { MeditationPrompt } from './meditation-prompt';
import { StepHeading } from './step-heading';
import { StepPanes } from './step-panes';

interface MeditationContentProps {
  devotional: DatedDevotional;
  page: MeditationPage;
}

function ReadStep({ devotional }: { devotional: DatedDevotional }): ReactNode {
  const { t } = useTranslation('today');
  const { formatRange } = useReferenceFormatter();
  const { script } = useLocale();

  return (
    <>
      <View>
        <Text
          variant="heading"
          style={[styles.centered, { fontFamily: scriptureFonts[script].bold }]}
        >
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

export function MeditationContent({ devotional, page }: MeditationContentProps): ReactNode {
  const { t } = useTranslation('today');
  const heading = <StepHeading title={t(`meditation.steps.${page.step}`)} />;

  switch (page.step) {
    case 'still':
      return (
        <StepPanes accessory={<BreathingGuide />}>
          {heading}
          <MeditationPrompt text={t('meditation.stillPrompt')} />
        </StepPanes>
      );
    case 'read':
      return (
        <>
          {heading}
          <ReadStep devotional={devotional} />
        </>
      );
    case 'meditate':
      return <MeditateStep devotional={devotional} questionIndex={page.questionIndex} />;
    case 'pray':
    case 'practice':
      return (
        <>
          {heading}
          <MeditationPrompt text={page.step === 'pray' ? devotional.prayer : devotional.practice} />
        </>
      );
    case 'write':
      return (
        <>
          {heading}
          <View style={styles.journal}>
            <MeditationPrompt text={t('meditation.writePrompt')} />
            <JournalEditor date={devotional.date} />
          </View>
        </>
      );
  }
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  journal: { gap: spacing.md },
});
