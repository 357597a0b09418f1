import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { useRefreshControl } from './useRefreshControl';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

interface ScreenFrameProps {
  /** A `StackHeader` or `TabHeader`. Without one, the content extends under the status bar. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The safe areas, header and footer of a screen whose content scrolls itself, such as a list. */
export function ScreenFrame({ header, footer, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {header && <View style={{ paddingTop: Math.max(insets.top, spacing.md) }}>{header}</View>}
      <View style={styles.body}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={{ height: bottomInset }} />
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends ScreenFrameProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A screen that scrolls a column of cards. */
export function Screen({
  onRefresh,
  scrollRef: externalScrollRef,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const internalScrollRef = useRef<ScrollView>(null);
  const scrollRef = externalScrollRef ?? internalScrollRef;
  const viewportHandlers = useScrollToFocusedInput(scrollRef);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...viewportHandlers}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
