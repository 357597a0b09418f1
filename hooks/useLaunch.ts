import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { noop } from 'es-toolkit/function';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useDeferredValue, useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

import type { Services } from '@/services/services';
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

const appStoreByServices = new WeakMap<Services, StoreApi<AppState>>();

/**
 * The root remounts in the same process after an error and when Android recreates the activity. The
 * previous stores are closed first, because their sync retries would overwrite newer data.
 */
async function replaceAppStore(services: Services): Promise<StoreApi<AppState>> {
  const previousState = appStoreByServices.get(services)?.getState();
  await previousState?.userGroup?.scope.close();
  await previousState?.deviceGroup.scope.close();
  const appStore = await loadAppStore(services);
  appStoreByServices.set(services, appStore);
  return appStore;
}

/**
 * Loads the fonts and the stored data behind the splash screen, without any network request.
 * Returns `undefined` until then, and throws a failure to the error boundary. The catch log, which
 * grows without limit, is read after the first screen shows.
 */
export function useLaunch(): StoreApi<AppState> | undefined {
  const services = useServices();
  const [launch, setLaunch] = useState<{ appStore?: StoreApi<AppState>; error?: unknown }>({});

  useEffect(() => {
    // Text falls back to the system font when a font fails to load.
    Promise.all([loadFonts(FONT_SOURCES).catch(noop), replaceAppStore(services)])
      .then(([, appStore]) => setLaunch({ appStore }))
      .catch((error: unknown) => setLaunch({ error }))
      .finally(() => SplashScreen.hide());
  }, [services]);

  const renderedAppStore = useDeferredValue(launch.appStore);
  useEffect(() => {
    renderedAppStore
      ?.getState()
      .loadLogbook()
      .catch((error: unknown) => setLaunch({ error }));
  }, [renderedAppStore]);

  if (launch.error) throw launch.error;
  return launch.appStore;
}
