import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/constants/theme';

import {
  centerOnFraction,
  clampTransform,
  computeZoomLayout,
  getContentFraction,
  scaleAboutPoint,
  type ContentFit,
  type Point,
  type Size,
  type ZoomLayout,
  type ZoomTransform,
} from './zoomTransform';

const DEFAULT_MAX_SCALE = 5;
const ZOOM_STEP_FACTOR = 1.6;
const DOUBLE_TAP_SCALE = 2.5;
const CONTENT_CENTER: Point = { x: 0.5, y: 0.5 };
const TIMING = { duration: durationsMs.transition, reduceMotion: ReduceMotion.System };

export interface ZoomViewHandle {
  zoomIn: () => void;
  zoomOut: () => void;
  /** `fraction` is 0..1 on each axis; `scale` defaults to the current scale. */
  centerOn: (fraction: Point, scale?: number) => void;
}

export interface ZoomContent {
  size: Size;
  /** Scale a marker by `1 / scale.get()` to keep its size on screen. */
  scale: DerivedValue<number>;
}

interface ZoomViewProps {
  /** The content's width divided by its height. */
  aspectRatio: number;
  fit?: ContentFit;
  /** The 0..1 content fractions to centre on at mount. */
  initialFocus?: Point;
  initialScale?: number;
  maxScale?: number;
  /** Receives a single tap on the content as 0..1 content fractions. */
  onTap?: (fraction: Point) => void;
  /** Renders above the content, without zooming or panning. */
  renderOverlay?: (content: ZoomContent) => ReactNode;
  ref?: Ref<ZoomViewHandle>;
  children: (content: ZoomContent) => ReactNode;
}

/** Fills its parent with content that zooms and pans. A Modal needs its own GestureHandlerRootView. */
export function ZoomView(props: ZoomViewProps): ReactElement {
  const [viewport, setViewport] = useState<Size | null>(null);

  function measureViewport({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setViewport({ width, height });
  }

  return (
    <View testID="zoom-view" onLayout={measureViewport} style={styles.container}>
      {viewport && <ZoomViewport viewport={viewport} {...props} />}
    </View>
  );
}

function ZoomViewport({
  viewport,
  aspectRatio,
  fit = 'contain',
  initialFocus = CONTENT_CENTER,
  initialScale = 1,
  maxScale = DEFAULT_MAX_SCALE,
  onTap,
  renderOverlay,
  ref,
  children,
}: ZoomViewProps & { viewport: Size }): ReactElement {
  const layout = useMemo(
    () => computeZoomLayout(viewport, aspectRatio, fit, maxScale),
    [viewport, aspectRatio, fit, maxScale],
  );
  const transform = useSharedValue(centerOnFraction(layout, initialFocus, initialScale));
  const scale = useDerivedValue(() => transform.get().scale);
  const gesture = useMemo(
    () => createZoomGesture(layout, transform, onTap),
    [layout, transform, onTap],
  );
  const transformStyle = useAnimatedStyle(() => {
    const current = transform.get();
    return {
      transform: [{ translateX: current.x }, { translateY: current.y }, { scale: current.scale }],
    };
  });

  useEffect(() => {
    transform.set(clampTransform(layout, transform.get()));
  }, [layout, transform]);

  useImperativeHandle(ref, () => {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    const applyZoomFactor = (factor: number): void =>
      animateTransform(transform, scaleAboutPoint(layout, transform.get(), factor, center));
    return {
      zoomIn: () => applyZoomFactor(ZOOM_STEP_FACTOR),
      zoomOut: () => applyZoomFactor(1 / ZOOM_STEP_FACTOR),
      centerOn: (fraction, targetScale = transform.get().scale) =>
        animateTransform(transform, centerOnFraction(layout, fraction, targetScale)),
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[layout.content, transformStyle]}>
          {children({ size: layout.content, scale })}
        </Animated.View>
        {renderOverlay?.({ size: layout.content, scale })}
      </View>
    </GestureDetector>
  );
}

function animateTransform(transform: SharedValue<ZoomTransform>, target: ZoomTransform): void {
  'worklet';
  transform.set(withTiming({ ...target }, TIMING));
}

function createZoomGesture(
  layout: ZoomLayout,
  transform: SharedValue<ZoomTransform>,
  onTap: ZoomViewProps['onTap'],
): ComposedGesture {
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    transform.set(scaleAboutPoint(layout, transform.get(), scaleChange, { x: focalX, y: focalY }));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      transform.set(clampTransform(layout, { scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      'worklet';
      const current = transform.get();
      const targetScale = current.scale < ZOOM_STEP_FACTOR ? DOUBLE_TAP_SCALE : 1;
      const factor = targetScale / current.scale;
      animateTransform(transform, scaleAboutPoint(layout, current, factor, { x, y }));
    });
  const singleTap = Gesture.Tap()
    .enabled(onTap !== undefined)
    .onStart(({ x, y }) => {
      'worklet';
      const fraction = getContentFraction(layout, transform.get(), { x, y });
      if (onTap && fraction) scheduleOnRN(onTap, fraction);
    });
  return Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, singleTap));
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  viewport: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
