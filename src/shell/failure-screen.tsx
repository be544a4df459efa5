import type { ErrorBoundaryProps } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/error-state';
import { useTheme } from '@/contexts/theme-context';

/** Renders without the navigator, the safe area or the services, any of which may have failed. */
export function FailureScreen(props: ComponentProps<typeof ErrorState>): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <ErrorState {...props} />
    </View>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <FailureScreen kind="render" onRetry={() => void retry()} />;
}
