import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext, themes } from '@/contexts/theme-context';
import { useReadingState } from '@/data/reading/reading-store';
import type { System } from '@/services/system';

interface ThemeProviderProps {
  system: System;
  children: ReactNode;
}

export function ThemeProvider({ system, children }: ThemeProviderProps): ReactNode {
  const preference = useReadingState((state) => state.theme);
  const deviceThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? deviceThemeName : preference];

  useEffect(() => {
    system.setColorScheme(preference === 'system' ? 'unspecified' : themes[preference].colorScheme);
  }, [system, preference]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
