import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout(): ReactElement {
  const renderTabBar = (props: BottomTabBarProps): ReactElement => (
    <>
      <TabBar {...props} />
    </>
  );
  return <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }} />;
}
