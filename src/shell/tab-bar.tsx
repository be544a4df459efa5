import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTheme } from '@/contexts/theme-context';

export const tabs = [
  { id: 'today', routeName: '(today)/index', icon: 'sunrise' },
  { id: 'bible', routeName: '(bible)/bible', icon: 'book-open' },
  { id: 'plans', routeName: '(plans)/plans', icon: 'calendar' },
  { id: 'notes', routeName: '(notes)/notes', icon: 'edit-3' },
  { id: 'more', routeName: '(more)/more', icon: 'grid' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedRouteName = state.routes[state.index]?.name;

  const selectTab = (routeName: string): void => {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName !== selectedRouteName) navigation.navigate(routeName);
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border },
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {tabs.map(({ id, routeName, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={id}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => selectTab(routeName)}
          >
            <Icon name={icon} size={23} color={color} />
            <Text
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.4}
              style={isSelected && styles.selectedLabel}
            >
              {t(`tabs.${id}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  selectedLabel: { fontWeight: '700' },
});
