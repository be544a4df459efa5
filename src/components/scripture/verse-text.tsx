import type { ReactNode } from 'react';

import { ReadingText } from '@/components/reading-text';
import { splitVerseText } from '@/lib/scripture/verse-text';

/** The content of a `ReadingText`: Chinese scripture with smaller translators' notes. */
export function VerseText({ text }: { text: string }): ReactNode {
  return splitVerseText(text).map((segment, index) =>
    segment.kind === 'note' ? (
      <ReadingText key={index} scale={0.75} color="textSecondary" isInline>
        {segment.text}
      </ReadingText>
    ) : (
      segment.text
    )
  );
}
