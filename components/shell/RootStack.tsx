import { DarkTheme, router, Stack, ThemeProvider, type Theme } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { colors } from '@/constants/theme';
import { useReminderTaps } from '@/hooks/useReminderTaps';
import { useAppStore } from '@/hooks/useStores';

import { renderAfterLogbookLoad } from './AfterLogbookLoad';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.primary },
};

/** The editors and viewers, which have a close button instead of a back button. */
const MODAL_ROUTE_NAMES = [
  'area/[areaId]/map',
  'catch/[catchId]',
  'catch/new',
  'species/[speciesId]/plate',
  'surveys/[assignmentId]/trip',
  'trip/[tripId]/index',
  'trip/new',
  'weather-place',
];

/** Not `presentation: 'modal'`, which on iOS covers the toast and conflicts with a closing sheet. */
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
  // From iOS 26, a pan anywhere on a map would otherwise start the back gesture.
  fullScreenGestureEnabled: false,
} as const;

export function RootStack(): ReactElement {
  const isErased = useAppStore((state) => state.isErased);
  useReminderTaps();

  useEffect(() => {
    if (!isErased) return;
    if (router.canDismiss()) router.dismissAll();
    router.replace('/welcome');
  }, [isErased]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenLayout={renderAfterLogbookLoad}
        screenOptions={({ route }) => ({
          headerShown: false,
          ...(MODAL_ROUTE_NAMES.includes(route.name) && MODAL_OPTIONS),
        })}
      />
    </ThemeProvider>
  );
}
