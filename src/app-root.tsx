import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services';
import { AppProviders } from '@/shell/app-providers';

const routeContext = require.context('./app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
