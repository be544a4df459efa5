import { useState } from 'react';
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
import { VerseCard } from './verse-card';

interface CommentaryTabProps {
  reference: VerseReference;
  onOpenEntry: (strongsNumber: StrongsNumber) => void;
}

/** A passage's commentary can run to many screens, so the verse's own section is shown first. */
export function CommentaryTab({ reference, onOpenEntry }: CommentaryTabProps): ReactNode {
  const { t } = useTranslation('study');
  const query = useCommentary(reference);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <StudyResult
      // The key scrolls the expanded commentary to its start.
      key={String(isExpanded)}
      query={query}
      emptyTitle={t('commentary.emptyTitle')}
      emptyMessage={t('commentary.emptyMessage')}
    >
      {({ title, text }) => {
        const paragraphs = reflowText(text, '');
        const shownParagraphs = isExpanded ? paragraphs : selectVerseSection(paragraphs, reference);
        return (
          <>
            <VerseCard reference={reference} />
            <SectionLabel>{title}</SectionLabel>
            <Outline
              paragraphs={shownParagraphs}
              defaultBook={reference.book}
              onOpenEntry={onOpenEntry}
            />
            {shownParagraphs.length < paragraphs.length && (
              <Button
                variant="secondary"
                label={t('commentary.showAll')}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </>
        );
      }}
    </StudyResult>
  );
}
