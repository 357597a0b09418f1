import {
  getRings,
  isWithinBounds,
  projectPosition,
  type Bounds,
  type Closure,
  type Position,
} from '@saltchuck/domain';
import { maxBy, minBy } from 'es-toolkit/array';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import type { Point, Size } from '@/components/ui/zoomTransform';
import { colors, radii, spacing } from '@/constants/theme';
import { usePositionFix } from '@/hooks/usePosition';

import {
  LABEL_SIZE,
  computeLabelLayout,
  type LabelPlacement,
  type LabelRequest,
} from './labelLayout';
import { getClosureLayer, LAYER_STYLES } from './mapLayers';

interface ClosureLabelsProps {
  bounds: Bounds;
  closures: Closure[];
  /** The layout size of the whole map image. */
  mapSize: Size;
  scale: DerivedValue<number>;
}

/** Names the polygon closures. A label that has no room stays hidden until the map is zoomed in. */
export function ClosureLabels({ bounds, closures, mapSize, scale }: ClosureLabelsProps): ReactNode {
  const fix = usePositionFix();
  const labels = useMemo(() => {
    function projectToMap(position: Position): Point {
      const { x, y } = projectPosition(bounds, position);
      return { x: x * mapSize.width, y: y * mapSize.height };
    }
    const requests = closures.flatMap<LabelRequest & { closure: Closure }>((closure) => {
      if (!closure.polygon) return [];
      const points = getRings(closure.polygon)
        .flat()
        .map(([lon, lat]) => ({ lat, lon }))
        .filter((position) => isWithinBounds(bounds, position))
        .map(projectToMap);
      const topPoint = minBy(points, ({ y }) => y);
      const bottomPoint = maxBy(points, ({ y }) => y);
      if (!topPoint || !bottomPoint) return [];
      return {
        closure,
        center: { x: (topPoint.x + bottomPoint.x) / 2, y: (topPoint.y + bottomPoint.y) / 2 },
        anchors: [
          { ...topPoint, side: 'above' },
          { ...bottomPoint, side: 'below' },
        ],
      };
    });
    return computeLabelLayout(requests, fix ? [projectToMap(fix)] : [], mapSize);
  }, [bounds, closures, mapSize, fix]);

  return labels.map((label) => (
    <ClosureLabel key={label.closure.id} closure={label.closure} placement={label} scale={scale} />
  ));
}

interface ClosureLabelProps {
  closure: Closure;
  placement: LabelPlacement;
  scale: DerivedValue<number>;
}

function ClosureLabel({ closure, placement, scale }: ClosureLabelProps): ReactElement {
  const { x, y, side, minScale } = placement;
  const { color } = LAYER_STYLES[getClosureLayer(closure)];
  const zoomStyle = useAnimatedStyle(() => ({
    opacity: scale.get() >= minScale ? 1 : 0,
    transform: [{ scale: 1 / scale.get() }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.label, styles[side], { left: x, top: y }, zoomStyle]}>
      <View style={[styles.leaderLine, { backgroundColor: colors[color] }]} />
      <View style={[styles.backdrop, { borderColor: colors[color] }]}>
        {/* The `tab` variant ignores the system's text size, so it always fits `LABEL_SIZE`. */}
        <Text variant="tab" weight="semibold" color={color} align="center" numberOfLines={2}>
          {closure.name}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    ...LABEL_SIZE,
    position: 'absolute',
    marginLeft: -LABEL_SIZE.width / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  above: {
    flexDirection: 'column-reverse',
    marginTop: -LABEL_SIZE.height,
    transformOrigin: 'bottom',
  },
  below: { transformOrigin: 'top' },
  leaderLine: { width: 1, height: 6 },
  backdrop: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
    borderWidth: StyleSheet.hairlineWidth,
    // Opaque, because the map image has text of its own.
    backgroundColor: colors.surface,
  },
});
