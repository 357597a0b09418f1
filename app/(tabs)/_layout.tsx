import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { LogbookBars } from '@/components/logbook/LogbookBars';
import { AfterLogbookLoad, renderAfterLogbookLoad } from '@/components/shell/AfterLogbookLoad';
import { TabBar } from '@/components/shell/TabBar';
import { useIsSignedIn } from '@/hooks/useStores';

export default function TabsLayout(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const renderTabBar = (props: BottomTabBarProps): ReactElement => (
    <>
      <AfterLogbookLoad>{isSignedIn && <LogbookBars />}</AfterLogbookLoad>
      <TabBar {...props} />
    </>
  );
  return (
    <Tabs
      tabBar={renderTabBar}
      screenLayout={renderAfterLogbookLoad}
      screenOptions={{ headerShown: false }}
    />
  );
}
