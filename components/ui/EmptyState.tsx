import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, spacing, tones, type Tone } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ILLUSTRATION_SIZE = { width: 200, height: 136 };

function Illustration({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const { color } = tones[tone];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg {...ILLUSTRATION_SIZE} style={StyleSheet.absoluteFill} fill="none" strokeLinecap="round">
        <Circle cx={100} cy={68} r={66} fill={colors[color]} opacity={0.05} />
        <Circle cx={100} cy={68} r={46} fill={colors[color]} opacity={0.11} />
        <Path
          d="M16 112q10.5-8 21 0t21 0 21 0 21 0 21 0 21 0 21 0 21 0"
          stroke={colors[color]}
          strokeWidth={2.5}
          opacity={0.55}
        />
        <Path
          d="M47 126q10.5 8 21 0t21 0 21 0 21 0 21 0"
          stroke={colors[color]}
          strokeWidth={2.5}
          opacity={0.25}
        />
      </Svg>
      <Icon name={icon} size="illustration" color={color} />
    </View>
  );
}

interface EmptyStateProps {
  /** An icon to draw above waves, or a picture. */
  picture: IconName | ReactElement;
  tone?: Tone;
  title: string;
  text: string;
  action?: ButtonProps;
}

export function EmptyState({
  picture,
  tone = 'primary',
  title,
  text,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {typeof picture === 'string' ? <Illustration icon={picture} tone={tone} /> : picture}
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {text}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  illustration: { ...ILLUSTRATION_SIZE, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: spacing.md },
  action: { minWidth: 200, marginTop: spacing.lg },
});
