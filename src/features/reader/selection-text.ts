import {
  createChineseQuotation,
  createEnglishQuotation,
  joinEnglishText,
  selectRangeRows,
} from '@/data/english/alignment';
import type { AlignedVerse } from '@/data/english/alignment';
import type { DisplayMode } from '@/data/reading/display-mode';
import { formatRange } from '@/lib/scripture/format-reference';
import type { VerseRange } from '@/lib/scripture/reference';
import type { Script } from '@/lib/scripture/script';
import type { TranslationChoice } from '@/lib/scripture/translation-choice';

export interface Selection {
  range: VerseRange;
  /** The rows of the whole chapter. */
  rows: readonly AlignedVerse[];
  mode: DisplayMode;
}

/** Verses that the English text lacks are shared in Chinese in every mode. */
export function getSharedTexts({ range, rows, mode }: Selection): TranslationChoice {
  if (mode === 'chinese' || joinEnglishText(selectRangeRows(rows, range)) === '') return 'cuv';
  return mode === 'english' ? 'web' : 'both';
}

/** Returns each text that is shown, followed by its reference and translation. */
export function formatSelectionText(selection: Selection, script: Script): string {
  const { range } = selection;
  const rows = selectRangeRows(selection.rows, range);
  const chineseText = createChineseQuotation(rows);
  const englishText = createEnglishQuotation(rows);

  const cuv = `${chineseText}\n——${formatRange(range, script)}（和合本）`;
  const web = `${englishText}\n— ${formatRange(range, 'english')} (WEB)`;
  return { cuv, web, both: `${cuv}\n\n${web}` }[getSharedTexts(selection)];
}
