import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { SectionLabel } from '@/components/section-label';
import { useCommentary } from '@/data/study/study-hooks';
import type { VerseReference } from '@/lib/scripture/reference';
import { reflowText } from '@/lib/study/reflow-text';
import type { StrongsNumber } from '@/lib/study/strongs-number';
import { selectVerseSection } from '@/lib/study/verse-section';

import { Outline } from './outline';
import { StudyResult } from './study-result';
import { StudyVerseCard } from './study-verse-card';

interface CommentaryTabProps {
  reference: VerseReference;
  isExpanded: boolean;
  onExpand: () => void;
  onOpenEntry: (strongsNumber: StrongsNumber) => void;
}

/** A passage's commentary can run to many screens, so the verse's own section is shown first. */
export function CommentaryTab({
  reference,
  isExpanded,
  onExpand,
  onOpenEntry,
}: CommentaryTabProps): ReactNode {
  const { t } = useTranslation('study');
  const query = useCommentary(reference);

  return (
    <StudyResult
      query={query}
      scrollKey={`${isExpanded ? 'passage' : 'section'} ${reference.verse}`}
      emptyTitle={t('commentary.emptyTitle')}
      emptyMessage={t('commentary.emptyMessage')}
    >
      {({ title, text }) => {
        const paragraphs = reflowText(text, '');
        const shownParagraphs = isExpanded ? paragraphs : selectVerseSection(paragraphs, reference);
        return (
          <>
            <StudyVerseCard reference={reference} />
            <SectionLabel>{title}</SectionLabel>
            <Outline
              paragraphs={shownParagraphs}
              defaultBook={reference.book}
              onOpenEntry={onOpenEntry}
            />
            {shownParagraphs.length < paragraphs.length && (
              <Button variant="secondary" label={t('commentary.showAll')} onPress={onExpand} />
            )}
          </>
        );
      }}
    </StudyResult>
  );
}
