import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/divider';
import { EmptyState } from '@/components/empty-state';
import { ListCard } from '@/components/list-card';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { useLocale } from '@/contexts/locale-context';
import { useDictionaryEntry } from '@/data/study/study-hooks';
import type { Language } from '@/i18n/languages';
import { reflowText } from '@/lib/study/reflow-text';
import { formatStrongsNumber } from '@/lib/study/strongs-number';
import type { StrongsNumber } from '@/lib/study/strongs-number';
import type { DictionaryEntry } from '@/services/study-api';

import { Outline } from './outline';
import { StrongsField } from './strongs-field';
import { StudyResult } from './study-result';
import { originalLanguageFonts, WordRow } from './word-row';

interface DictionaryTabProps {
  strongsNumber: StrongsNumber | null;
  onOpenEntry: (strongsNumber: StrongsNumber) => void;
}

function selectDefinition(
  { chineseText, englishText }: DictionaryEntry,
  language: Language
): string {
  return language === 'en' ? englishText || chineseText : chineseText || englishText;
}

function Entry({
  strongsNumber,
  onOpenEntry,
}: DictionaryTabProps & { strongsNumber: StrongsNumber }): ReactNode {
  const { t } = useTranslation('study');
  const { language } = useLocale();
  const query = useDictionaryEntry(strongsNumber);
  const number = formatStrongsNumber(strongsNumber);
  const fontFamily = originalLanguageFonts[strongsNumber.prefix];

  return (
    <StudyResult
      query={query}
      scrollKey={number}
      emptyTitle={t('dictionary.emptyTitle', { number })}
      emptyMessage={t('dictionary.emptyMessage')}
    >
      {(entry) => (
        <>
          <View style={styles.headword}>
            <Text role="heading" color="primary" style={[styles.lemma, { fontFamily }]}>
              {entry.lemma || number}
            </Text>
            <Text variant="label" color="accent">
              {number} · {t(`dictionary.languages.${strongsNumber.prefix}`)}
            </Text>
          </View>
          <Divider />
          <Outline
            paragraphs={reflowText(selectDefinition(entry, language), ' ')}
            defaultBook={null}
            onOpenEntry={onOpenEntry}
          />
          {entry.cognates.length > 0 && (
            <>
              <SectionLabel>{t('dictionary.cognates')}</SectionLabel>
              <ListCard>
                {entry.cognates.map(({ lemma, ...cognate }, index) => (
                  <WordRow key={index} {...cognate} text={lemma} onOpenEntry={onOpenEntry} />
                ))}
              </ListCard>
            </>
          )}
        </>
      )}
    </StudyResult>
  );
}

export function DictionaryTab({ strongsNumber, onOpenEntry }: DictionaryTabProps): ReactNode {
  const { t } = useTranslation('study');
  const number = strongsNumber ? formatStrongsNumber(strongsNumber) : '';

  return (
    <>
      <StrongsField key={number} initialText={number} onSubmit={onOpenEntry} />
      {strongsNumber ? (
        <Entry strongsNumber={strongsNumber} onOpenEntry={onOpenEntry} />
      ) : (
        <EmptyState
          icon="search"
          preset="sea"
          title={t('dictionary.promptTitle')}
          message={t('dictionary.promptMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headword: { alignItems: 'center' },
  lemma: { fontSize: 34, lineHeight: 52, textAlign: 'center' },
});
