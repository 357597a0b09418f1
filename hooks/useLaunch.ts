import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

import { loadAppStore, type AppState } from '@/store/appStore';

import { useServices } from './useStores';

void SplashScreen.preventAutoHideAsync();

const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  MaterialDesignIcons,
};

/**
 * Loads the fonts and the stored data behind the splash screen, without any network request.
 * Returns `undefined` until then, and throws a failure to the error boundary.
 */
export function useLaunch(): StoreApi<AppState> | undefined {
  const services = useServices();
  const [launch, setLaunch] = useState<{ appStore?: StoreApi<AppState>; error?: unknown }>({});

  useEffect(() => {
    Promise.all([loadFonts(FONT_SOURCES), loadAppStore(services)])
      .then(([, appStore]) => setLaunch({ appStore }))
      .catch((error: unknown) => setLaunch({ error }))
      .finally(() => SplashScreen.hide());
  }, [services]);

  if (launch.error) throw launch.error;
  return launch.appStore;
}
