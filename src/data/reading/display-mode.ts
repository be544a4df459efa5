import type { ReadingState } from './reading-state';

export const displayModes = ['chinese', 'english', 'verse', 'chapter'] as const;

/** One text alone, both interleaved (`verse`) or both side by side (`chapter`). */
export type DisplayMode = (typeof displayModes)[number];

type DisplayState = Pick<ReadingState, 'translationShown' | 'compareMode'>;

export const displayStates: Record<DisplayMode, DisplayState> = {
  chinese: { translationShown: 'cuv', compareMode: 'off' },
  english: { translationShown: 'web', compareMode: 'off' },
  verse: { translationShown: 'cuv', compareMode: 'verse' },
  chapter: { translationShown: 'cuv', compareMode: 'chapter' },
};

export function getDisplayMode({ translationShown, compareMode }: DisplayState): DisplayMode {
  if (compareMode !== 'off') return compareMode;
  return translationShown === 'web' ? 'english' : 'chinese';
}
