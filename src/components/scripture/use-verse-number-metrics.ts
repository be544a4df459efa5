import { useWindowDimensions } from 'react-native';

import { useReadingState } from '@/data/reading/reading-store';

const minFontSize = 11;
const relativeFontSize = 0.55;
/** Holds three digits. The label of a merged verse wraps after its dash. */
const widthInEms = 2.2;

export function useVerseNumberMetrics(): { fontSize: number; lineHeight: number; width: number } {
  const readingFontSize = useReadingState((state) => state.fontSize);
  const { fontScale } = useWindowDimensions();
  const fontSize = Math.max(minFontSize, Math.round(readingFontSize * relativeFontSize));
  return {
    fontSize,
    lineHeight: Math.round(fontSize * 1.3),
    width: Math.round(fontSize * fontScale * widthInEms),
  };
}
