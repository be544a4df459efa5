import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/chip';
import { spacing } from '@/constants/layout';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';

import type { DatedDevotional } from './devotional-loader';
import { DevotionalPassage } from './devotional-passage';
import { MeditationPrompt } from './meditation-prompt';
import { SilenceTimer } from './silence-timer';
import { StepHeading } from './step-heading';
import { StepPanes } from './step-panes';

interface MeditateStepProps {
  devotional: DatedDevotional;
  questionIndex: number;
}

/** A question and the silence timer. Questions cite verses, so a chip reveals the passage. */
export function MeditateStep({ devotional, questionIndex }: MeditateStepProps): ReactNode {
  const { t } = useTranslation('today');
  const { formatRange } = useReferenceFormatter();
  const [isPassageShown, setIsPassageShown] = useState(false);
  const { passage, questions } = devotional;

  return (
    <StepPanes accessory={<SilenceTimer />}>
      <View style={styles.question}>
        <View style={styles.header}>
          <StepHeading
            title={`${t('meditation.steps.meditate')} ${questionIndex + 1}/${questions.length}`}
          />
          <Chip
            label={formatRange(passage)}
            trailingIcon={isPassageShown ? 'chevron-up' : 'chevron-down'}
            aria-expanded={isPassageShown}
            onPress={() => setIsPassageShown(!isPassageShown)}
          />
        </View>
        <MeditationPrompt text={questions[questionIndex] ?? ''} />
      </View>
      {isPassageShown && <DevotionalPassage devotional={devotional} />}
    </StepPanes>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
