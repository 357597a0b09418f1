import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

/** Includes the error message below the input. */
const BOTTOM_MARGIN = spacing.xxl;

interface Viewport {
  offset: number;
  height: number;
}

function scrollToFocusedInput(scrollView: ScrollView | null, viewport: Viewport): void {
  const scrollHost = scrollView?.getNativeScrollRef();
  if (!scrollView || !scrollHost) return;
  // `y` excludes the scroll offset. The callback does not run for an input on another screen.
  TextInput.State.currentlyFocusedInput()?.measureLayout(scrollHost, (_x, y, _width, height) => {
    const minOffset = y + height + BOTTOM_MARGIN - viewport.height;
    if (minOffset > viewport.offset) scrollView.scrollTo({ y: minOffset });
  });
}

/**
 * Scrolls the focused input into the viewport that the keyboard and the footer leave, which only
 * Android does natively. Returns the props that the ScrollView needs.
 */
export function useScrollToFocusedInput(scrollRef: RefObject<ScrollView | null>): ScrollViewProps {
  const viewportRef = useRef<Viewport>({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollRef.current, viewportRef.current),
    );
    return () => subscription.remove();
  }, [scrollRef]);

  return {
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent: { layout } }) {
      const viewport = viewportRef.current;
      const hasShrunk = layout.height < viewport.height;
      viewport.height = layout.height;
      if (hasShrunk && Keyboard.isVisible()) scrollToFocusedInput(scrollRef.current, viewport);
    },
  };
}
