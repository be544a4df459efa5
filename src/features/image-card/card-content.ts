import { createChineseQuotation, createEnglishQuotation } from '@/data/english/alignment';
import type { AlignedVerse } from '@/data/english/alignment';
import { createReferenceFormatter } from '@/i18n/reference-formatter';
import { formatRange } from '@/lib/scripture/format-reference';
import type { VerseRange } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';
import type { TranslationChoice } from '@/lib/scripture/translation-choice';

import type { CardText } from './card-layout';

export interface CardContent {
  texts: CardText[];
  reference: string;
}

/** Falls back to Chinese where the English text is not installed or lacks the verses. */
export function createCardContent(
  rows: AlignedVerse[],
  range: VerseRange,
  choice: TranslationChoice,
  script: Script
): CardContent {
  const chinese: CardText = { language: 'chinese', text: createChineseQuotation(rows) };
  const english: CardText = { language: 'english', text: createEnglishQuotation(rows) };

  if (choice === 'cuv' || english.text === '')
    return { texts: [chinese], reference: formatRange(range, script) };
  if (choice === 'web') return { texts: [english], reference: formatRange(range, 'english') };
  return {
    texts: [chinese, english],
    reference: createReferenceFormatter('en', script).formatRange(range),
  };
}
