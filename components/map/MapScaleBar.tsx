import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { formatDistance } from '@/locales/formatRules';

const MAX_BAR_WIDTH = 100;
const MIN_DISTANCE_KM = 0.5;
const DISTANCES_KM = [100, 50, 20, 10, 5, 2, 1];

interface MapScaleBarProps {
  /** The length of one kilometre when `scale` is 1. */
  pointsPerKm: number;
  scale: DerivedValue<number>;
}

/** Shows only while zoomed in, when the image's own scale bar is usually off screen. */
export function MapScaleBar({ pointsPerKm, scale }: MapScaleBarProps): ReactElement {
  const [distanceKm, setDistanceKm] = useState(MIN_DISTANCE_KM);
  useAnimatedReaction(
    () => {
      const maxDistanceKm = MAX_BAR_WIDTH / (pointsPerKm * scale.get());
      return DISTANCES_KM.find((candidateKm) => candidateKm <= maxDistanceKm) ?? MIN_DISTANCE_KM;
    },
    (currentKm, previousKm) => {
      if (currentKm !== previousKm) scheduleOnRN(setDistanceKm, currentKm);
    },
  );
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: scale.get() > 1 ? 1 : 0 }));
  const widthStyle = useAnimatedStyle(() => ({ width: distanceKm * pointsPerKm * scale.get() }));

  return (
    <Animated.View aria-hidden style={[styles.container, visibilityStyle]}>
      <Text variant="caption" color="textPrimary">
        {formatDistance(distanceKm)}
      </Text>
      <Animated.View style={[styles.bar, widthStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: spacing.md,
    left: spacing.lg,
    padding: spacing.sm,
    paddingTop: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colors.textPrimary },
});
