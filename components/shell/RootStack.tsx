import { DarkTheme, router, Stack, ThemeProvider, type Theme } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { colors } from '@/constants/theme';
import { useRefreshTriggers } from '@/hooks/useRefreshTriggers';
import { useReminderTaps } from '@/hooks/useReminderTaps';
import { useAppStore } from '@/hooks/useStores';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.primary },
};

export function RootStack(): ReactElement {
  const isErased = useAppStore((state) => state.isErased);
  useRefreshTriggers();
  useReminderTaps();

  useEffect(() => {
    if (!isErased) return;
    if (router.canDismiss()) router.dismissAll();
    router.replace('/welcome');
  }, [isErased]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}
