import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useStores';

/** Keeps the screen awake at full brightness while the route is focused and the app is active. */
export function useFullBrightness(): void {
  const { setFullBrightness } = useServices();

  useFocusEffect(
    useCallback(() => {
      void setFullBrightness(true);
      // iOS ignores a change made in the background, so `inactive` must already restore it.
      const subscription = AppState.addEventListener('change', (status) => {
        void setFullBrightness(status === 'active');
      });
      return () => {
        subscription.remove();
        void setFullBrightness(false);
      };
    }, [setFullBrightness]),
  );
}
