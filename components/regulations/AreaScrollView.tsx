import type { LocationQuery } from '@saltchuck/domain';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFrame } from '@/components/ui/Screen';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { sizes, spacing } from '@/constants/theme';
import { useContentRefresh } from '@/hooks/useContentRefresh';

import { AreaHeader } from './AreaHeader';

/** The scroll offset at which the title reaches the floating buttons. */
const TITLE_BAR_OFFSET = 140;

export interface AreaScrollHandle {
  /** Scrolls `view` to just below the title bar. */
  scrollToView: (view: View | null) => Promise<void>;
}

interface AreaScrollViewProps {
  query: LocationQuery;
  ref: Ref<AreaScrollHandle>;
  children: ReactNode;
}

export function AreaScrollView({ query, ref, children }: AreaScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(useContentRefresh(), insets.top);
  const titleBarHeight = insets.top + spacing.lg + sizes.header * useWindowDimensions().fontScale;

  useImperativeHandle(ref, () => ({
    async scrollToView(view) {
      const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
      if (!contentRef.current) return;
      view?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: y - titleBarHeight, animated: !isMotionReduced }),
      );
    },
  }));

  return (
    <ScreenFrame>
      <AreaHeader query={query} isFloating={isAtTop} />
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < TITLE_BAR_OFFSET)}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
