import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/toast-host';
import { useTheme } from '@/contexts/theme-context';

import { BackgroundTasks } from './background-tasks';

// No route uses a native modal presentation: on iOS it would cover the sheets and toasts.
export function RootLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <BottomSheetModalProvider>
          <Stack
            screenOptions={{
              headerShown: false,
              contentStyle: { backgroundColor: colors.background },
            }}
          />
        </BottomSheetModalProvider>
        <ToastHost />
        <BackgroundTasks />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
