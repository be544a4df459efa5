import { useWindowDimensions } from 'react-native';

import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import type { ChapterReference } from '@/lib/scripture/reference';

/** The average width of an ASCII character, relative to a Chinese character. */
const asciiWidthRatio = 0.55;

/** Abbreviates the book name if the full label, at `fontSize`, would exceed `maxWidth`. */
export function useFittedChapterLabel(
  reference: ChapterReference,
  fontSize: number,
  maxWidth: number
): string {
  const { formatChapter } = useReferenceFormatter();
  const { fontScale } = useWindowDimensions();
  const fullLabel = formatChapter(reference);

  const chineseCount = fullLabel.replace(/[ -~]/g, '').length;
  const asciiCount = fullLabel.length - chineseCount;
  const fullWidth = (chineseCount + asciiCount * asciiWidthRatio) * fontSize * fontScale;
  return fullWidth <= maxWidth ? fullLabel : formatChapter(reference, 'short');
}
