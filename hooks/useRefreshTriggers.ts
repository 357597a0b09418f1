import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { MINUTE_MS } from '@saltchuck/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppStore, useDeviceStore } from './useStores';

/** Refreshes every store on launch, foreground and reconnect; the clock and position each minute. */
export function useRefreshTriggers(): void {
  const refreshStores = useAppStore((state) => state.refreshStores);
  const refreshClock = useDeviceStore('clock', (state) => state.refresh);
  const refreshPosition = useDeviceStore('location', (state) => state.refresh);

  useEffect(() => {
    void refreshStores();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void refreshStores();
    });
    return () => subscription.remove();
  }, [refreshStores]);

  useEffect(() => {
    let previousState: NetInfoState | undefined;
    return NetInfo.addEventListener((state) => {
      const hasConnected = previousState?.isConnected === false && state.isConnected;
      const hasReachedInternet =
        previousState?.isInternetReachable === false && state.isInternetReachable;
      previousState = state;
      if (hasConnected || hasReachedInternet) void refreshStores();
    });
  }, [refreshStores]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleNextMinute(): void {
      timer = setTimeout(
        () => {
          void refreshClock();
          void refreshPosition();
          scheduleNextMinute();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleNextMinute();
    return () => clearTimeout(timer);
  }, [refreshClock, refreshPosition]);
}
