import { isWithinBounds, projectPosition, type Bounds, type Position } from '@saltchuck/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

const MARKER_SIZE = 56;

interface MapMarkerProps {
  bounds: Bounds;
  position: Position | undefined;
  label: string;
  /** The zoom of the map, which the marker cancels to keep its size on screen. */
  scale?: DerivedValue<number>;
  children: ReactNode;
}

/** Centres `children` on `position`, in a parent that covers exactly `bounds`. */
export function MapMarker({ bounds, position, label, scale, children }: MapMarkerProps): ReactNode {
  const inverseScaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / (scale?.get() ?? 1) }],
  }));
  if (!position || !isWithinBounds(bounds, position)) return null;

  const { x, y } = projectPosition(bounds, position);
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      style={[styles.marker, { left: `${x * 100}%`, top: `${y * 100}%` }, inverseScaleStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
