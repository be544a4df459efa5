import { breakLines, isShortText } from './line-breaking';
import type { TextLanguage } from './line-breaking';

// Every length in this module is in pixels of the exported image.
export const cardSize = { width: 1080, height: 1350 };
export const fontSizes = { min: 30, default: 64, max: 96, step: 2 };

/** The area above a scene's terrain, excluding the reference. */
export const textArea = { width: 840, height: 700 };

export interface CardText {
  language: TextLanguage;
  text: string;
}

interface TextBlock {
  language: TextLanguage;
  lines: string[];
  fontSize: number;
  lineHeight: number;
}

export interface CardLayout {
  fontSize: number;
  blocks: TextBlock[];
  blockGap: number;
  isCentered: boolean;
}

const lineSpacings: Record<TextLanguage, number> = { chinese: 1.7, english: 1.45 };
const secondaryTextScale = 0.75;

function layOutAtSize(texts: readonly CardText[], baseFontSize: number): CardLayout | null {
  const blocks: TextBlock[] = [];
  for (const [index, { language, text }] of texts.entries()) {
    const fontSize = index === 0 ? baseFontSize : baseFontSize * secondaryTextScale;
    const lines = breakLines(text, language, textArea.width / fontSize);
    if (!lines) return null;
    blocks.push({ language, lines, fontSize, lineHeight: fontSize * lineSpacings[language] });
  }

  const blockGap = baseFontSize / 2;
  const height = blocks.reduce(
    (sum, { lines, lineHeight }) => sum + lines.length * lineHeight,
    blockGap * (blocks.length - 1)
  );
  if (height > textArea.height) return null;
  const isCentered = texts.every(({ text, language }) => isShortText(text, language));
  return { fontSize: baseFontSize, blocks, blockGap, isCentered };
}

/** Returns the largest layout up to `maxFontSize` that fits, or null if no legible one does. */
export function layOutCard(texts: readonly CardText[], maxFontSize: number): CardLayout | null {
  const smallestLayout = layOutAtSize(texts, fontSizes.min);
  if (!smallestLayout) return null;
  for (let fontSize = maxFontSize; fontSize > fontSizes.min; fontSize -= fontSizes.step) {
    const layout = layOutAtSize(texts, fontSize);
    if (layout) return layout;
  }
  return smallestLayout;
}
