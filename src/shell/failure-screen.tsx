import type { ErrorBoundaryProps } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/error-state';
import { LocaleContext } from '@/contexts/locale-context';
import { useTheme } from '@/contexts/theme-context';
import { i18n } from '@/i18n/i18n';
import { getDefaultScript, selectLanguage } from '@/i18n/languages';

/** Renders without the navigator, the safe area or the services, any of which may have failed. */
export function FailureScreen(props: ComponentProps<typeof ErrorState>): ReactNode {
  const { colors } = useTheme();
  const language = selectLanguage([i18n.language]);

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <LocaleContext value={{ language, script: getDefaultScript(language) }}>
        <ErrorState {...props} />
      </LocaleContext>
    </View>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <FailureScreen kind="render" onRetry={() => void retry()} />;
}
