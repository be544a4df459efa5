import { createContext, use } from 'react';

import { artworkPalette, palettes } from '@/constants/colors';
import type { Palette, ThemeName } from '@/constants/colors';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Palette;
}

/** Provide `themes.artwork` around controls and text that are drawn over dark artwork. */
export const themes: Record<ThemeName | 'artwork', Theme> = {
  light: { colorScheme: 'light', colors: palettes.light },
  sepia: { colorScheme: 'light', colors: palettes.sepia },
  dark: { colorScheme: 'dark', colors: palettes.dark },
  artwork: { colorScheme: 'dark', colors: artworkPalette },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
