import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useTheme } from '@/contexts/theme-context';

import { TabBar, tabs } from './tab-bar';

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      {tabs.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
