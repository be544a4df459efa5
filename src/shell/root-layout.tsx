import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { BehindSheets } from '@/components/behind-sheets';
import { ToastHost } from '@/components/toast-host';
import { useTheme } from '@/contexts/theme-context';
import { PlayerSheet } from '@/features/audio/player-sheet';

import { BackgroundTasks } from './background-tasks';
import { PlayerProvider } from './player-provider';

// No route uses a native modal presentation: on iOS it would cover the sheets and toasts.
export function RootLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <PlayerProvider>
          <BottomSheetModalProvider>
            <BehindSheets>
              <Stack
                screenOptions={{
                  headerShown: false,
                  contentStyle: { backgroundColor: colors.background },
                }}
              />
            </BehindSheets>
            <PlayerSheet />
          </BottomSheetModalProvider>
        </PlayerProvider>
        <ToastHost />
        <BackgroundTasks />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
