import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';

const TABS = [
  { routeName: 'index', icon: 'home-variant-outline', selectedIcon: 'home-variant' },
  { routeName: 'regulations', icon: 'map-outline', selectedIcon: 'map' },
  { routeName: 'catch-log', icon: 'notebook-outline', selectedIcon: 'notebook' },
  { routeName: 'weather', icon: 'weather-windy', selectedIcon: 'weather-windy' },
  {
    routeName: 'more',
    icon: 'dots-horizontal-circle-outline',
    selectedIcon: 'dots-horizontal-circle',
  },
] as const;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TabButton = memo(function TabButton({
  tab,
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const color = isSelected ? 'primary' : 'textMuted';
  const label = t(`shell.tabs.${tab.routeName}`);
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(tab.routeName)}
      style={styles.tab}
    >
      <Icon name={isSelected ? tab.selectedIcon : tab.icon} color={color} />
      <Text variant="tab" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === selectedRouteName}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
