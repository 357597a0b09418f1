import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RootStack } from '@/components/shell/RootStack';
import { ToastHost } from '@/components/shell/ToastHost';
import { Deferred } from '@/components/ui/Deferred';
import { useLaunch } from '@/hooks/useLaunch';
import { useRefreshTriggers } from '@/hooks/useRefreshTriggers';
import { AppStoreContext } from '@/hooks/useStores';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

/** Puts the tabs under a screen that a link or a reminder opens. */
export const unstable_settings = { anchor: '(tabs)' };

/** Starts Firebase and Reanimated, neither of which the first screen needs. */
function RefreshAndToasts(): ReactNode {
  useRefreshTriggers();
  return <ToastHost />;
}

export default function RootLayout(): ReactNode {
  const appStore = useLaunch();
  if (!appStore) return null;

  return (
    <AppStoreContext value={appStore}>
      <GestureHandlerRootView>
        <StatusBar style="light" />
        <RootStack />
        <Deferred>
          <RefreshAndToasts />
        </Deferred>
      </GestureHandlerRootView>
    </AppStoreContext>
  );
}
