import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MiniPlayer } from '@/components/player/mini-player';
import { useTheme } from '@/contexts/theme-context';

import { TabBar, tabs } from './tab-bar';

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  return (
    <Tabs
      tabBar={(props) => (
        <View style={{ backgroundColor: colors.background }}>
          <MiniPlayer />
          <TabBar {...props} />
        </View>
      )}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      {tabs.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
