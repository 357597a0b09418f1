import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { LogbookBars } from '@/components/logbook/LogbookBars';
import { TabBar } from '@/components/shell/TabBar';
import { useIsSignedIn } from '@/hooks/useStores';

export default function TabsLayout(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const renderTabBar = (props: BottomTabBarProps): ReactElement => (
    <>
      {isSignedIn && <LogbookBars />}
      <TabBar {...props} />
    </>
  );
  return <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }} />;
}
