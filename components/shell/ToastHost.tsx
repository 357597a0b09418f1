import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, durationsMs, radii, spacing } from '@/constants/theme';
import { useDeviceStore } from '@/hooks/useStores';

const TOAST_ICONS = {
  success: { name: 'check-circle', color: 'primary' },
  warning: { name: 'alert', color: 'warning' },
} as const;

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const { toast, hideToast } = useDeferredValue(useDeviceStore('toast', (state) => state));

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, durationsMs.toast);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: insets.top + spacing.md }]}>
      <Animated.View
        role="status"
        entering={FadeInUp.duration(durationsMs.transition)}
        style={styles.toast}
      >
        <Icon {...TOAST_ICONS[toast.type]} size="md" />
        <Text variant="strong">{toast.text}</Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceHigh,
    boxShadow: `0 6px 24px ${colors.scrim}`,
  },
});
