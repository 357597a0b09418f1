import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '@/constants/theme';

const HERO_COLORS = {
  teal: { fill: colors.heroTeal, border: colors.heroTealBorder },
  blue: { fill: colors.heroBlue, border: colors.heroBlueBorder },
};

interface CardProps extends ViewProps {
  /** The gradient of the screen's one hero card. */
  hero?: keyof typeof HERO_COLORS;
  borderTone?: Tone;
  isPadded?: boolean;
}

export function Card({
  hero,
  borderTone,
  isPadded,
  style,
  children,
  ...props
}: CardProps): ReactElement {
  return (
    <View
      style={[
        styles.card,
        hero && { borderColor: HERO_COLORS[hero].border },
        borderTone && { borderColor: tones[borderTone].border },
        isPadded && styles.padded,
        style,
      ]}
      {...props}
    >
      {hero && (
        <LinearGradient
          colors={[HERO_COLORS[hero].fill, colors.surface]}
          locations={[0, 0.78]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
  gradient: { position: 'absolute', inset: 0, zIndex: -1 },
});
