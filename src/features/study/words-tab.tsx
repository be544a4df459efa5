import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/divider';
import { EmptyState } from '@/components/empty-state';
import { ListCard } from '@/components/list-card';
import { ReadingText } from '@/components/reading-text';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { useWordAnalysis } from '@/data/study/study-hooks';
import { useOpenWebPage } from '@/hooks/use-open-web-page';
import { getTestament } from '@/lib/scripture/books';
import type { VerseReference } from '@/lib/scripture/reference';
import { getHebrewAnalysisUrl } from '@/lib/study/fhl-links';
import type { StrongsNumber } from '@/lib/study/strongs-number';
import type { StudyWord } from '@/services/study-api';

import { StudyResult } from './study-result';
import { StudyVerseCard } from './study-verse-card';
import { WordRow } from './word-row';

interface WordsTabProps {
  reference: VerseReference;
  onOpenEntry: (strongsNumber: StrongsNumber) => void;
}

function formatGrammar({ lemma, partOfSpeech, morphology }: StudyWord): string {
  return [lemma, partOfSpeech, morphology].filter(Boolean).join(' · ');
}

function GreekWords({ reference, onOpenEntry }: WordsTabProps): ReactNode {
  const { t } = useTranslation('study');
  const query = useWordAnalysis(reference);

  return (
    <StudyResult
      query={query}
      scrollKey={`words ${reference.verse}`}
      emptyTitle={t('words.emptyTitle')}
      emptyMessage={t('words.emptyMessage')}
    >
      {({ greekText, literalTranslation, words }) => (
        <>
          <StudyVerseCard reference={reference}>
            <Divider />
            <ReadingText font="latin" scale={0.9}>
              {greekText}
            </ReadingText>
            <Text variant="control" color="textSecondary">
              {t('words.literalTranslation', { text: literalTranslation })}
            </Text>
            {greekText.includes('+') && (
              <Text variant="secondary" color="accent">
                {t('words.variants')}
              </Text>
            )}
          </StudyVerseCard>
          <SectionLabel>{t('words.list')}</SectionLabel>
          <ListCard>
            {words.map((word, index) => (
              <WordRow
                key={index}
                text={word.text}
                gloss={word.gloss}
                details={[formatGrammar(word), word.remark]}
                strongsNumber={word.strongsNumber}
                onOpenEntry={onOpenEntry}
              />
            ))}
          </ListCard>
        </>
      )}
    </StudyResult>
  );
}

export function WordsTab(props: WordsTabProps): ReactNode {
  const { t } = useTranslation('study');
  const openWebPage = useOpenWebPage();
  if (getTestament(props.reference.book) === 'new') return <GreekWords {...props} />;

  return (
    <EmptyState
      icon="external-link"
      preset="desert"
      title={t('words.hebrewTitle')}
      message={t('words.hebrewMessage')}
      action={{
        label: t('words.hebrewAction'),
        onPress: () => openWebPage(getHebrewAnalysisUrl(props.reference)),
      }}
    />
  );
}
