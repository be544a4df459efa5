import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ReadingText } from '@/components/reading-text';
import { maxContentWidth } from '@/constants/layout';
import { splitCardLines } from '@/data/memory/card-text';
import { useReadingState } from '@/data/reading/reading-store';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

const textScale = 1.05;
const letterSpacing = 1.5;

/** The screen margins plus the border and padding of a card face. */
const horizontalInset = 88;

/** Centres short text one clause to a line, and sets longer text as a paragraph. */
export function CardText({ text }: { text: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fontSize = useReadingState((state) => state.fontSize);
  const isShortWindow = useIsShortWindow();

  const characterWidth = fontSize * textScale * fontScale + letterSpacing;
  const availableWidth = Math.min(width, maxContentWidth) - horizontalInset;
  const maxLineLength = Math.floor(availableWidth / characterWidth);
  const lines = isShortWindow ? [text] : splitCardLines(text, maxLineLength);
  const textAlign = lines.length > 1 ? 'center' : 'left';

  return (
    <ReadingText scale={textScale} style={{ letterSpacing, textAlign }}>
      {lines.join('\n')}
    </ReadingText>
  );
}
