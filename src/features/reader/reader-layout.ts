import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useVerseNumberMetrics } from '@/components/scripture/use-verse-number-metrics';
import { maxContentWidth, spacing } from '@/constants/layout';
import { useIsEnglishInstalled } from '@/data/english/english-hooks';
import { getDisplayMode } from '@/data/reading/display-mode';
import type { DisplayMode } from '@/data/reading/display-mode';
import { useReadingState } from '@/data/reading/reading-store';
import { useIsTablet } from '@/hooks/use-is-tablet';

export const indexPaneWidth = 320;

export const rowPadding = { paddingLeft: spacing.sm, paddingRight: spacing.screen };

export const columnGap = spacing.lg;

const maxSideBySideWidth = 1080;
const minColumnCharacterCount = 8;

export function getMaxRowWidth(mode: DisplayMode): number {
  return mode === 'chapter' ? maxSideBySideWidth : maxContentWidth;
}

/** Derived from the window, because a measured width is not available for the first frame. */
export function useTextPaneWidth(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  return width - insets.left - insets.right - (isTablet ? indexPaneWidth : 0);
}

export function useCanShowColumns(): boolean {
  const rowWidth = Math.min(useTextPaneWidth(), maxSideBySideWidth);
  const gutterWidth = useVerseNumberMetrics().width + spacing.sm;
  const fontSize = useReadingState((state) => state.fontSize);
  const { fontScale } = useWindowDimensions();

  const textWidth = rowWidth - rowPadding.paddingLeft - rowPadding.paddingRight - gutterWidth;
  return (textWidth - columnGap) / 2 >= minColumnCharacterCount * fontSize * fontScale;
}

/** Returns the chosen mode, or the nearest one that the installed texts and the width allow. */
export function useEffectiveDisplayMode(): DisplayMode {
  const chosenMode = useReadingState(getDisplayMode);
  const isEnglishInstalled = useIsEnglishInstalled();
  const canShowColumns = useCanShowColumns();

  if (isEnglishInstalled === false) return 'chinese';
  return chosenMode === 'chapter' && !canShowColumns ? 'verse' : chosenMode;
}
