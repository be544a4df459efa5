import type { ReactNode } from 'react';

import { ReadingText } from '@/components/reading-text';
import { splitVerseText } from '@/lib/scripture/verse-text';

interface VerseTextProps {
  text: string;
  /** True on a highlight, where the secondary colour lacks contrast. */
  isHighlighted?: boolean;
}

/** The content of a `ReadingText`: Chinese scripture with smaller translators' notes. */
export function VerseText({ text, isHighlighted }: VerseTextProps): ReactNode {
  const noteColor = isHighlighted ? 'text' : 'textSecondary';
  return splitVerseText(text).map((segment, index) =>
    segment.kind === 'note' ? (
      <ReadingText key={index} scale={0.75} color={noteColor} isInline>
        {segment.text}
      </ReadingText>
    ) : (
      segment.text
    )
  );
}
