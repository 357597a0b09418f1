import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { colors, fonts, textStyles } from '@/constants/theme';

const TICK_ANGLES = range(0, 360, 10).filter((degrees) => degrees % 90 > 10 && degrees % 90 < 80);

const CARDINAL_LABELS = [
  { direction: 'north', x: 0, y: -53 },
  { direction: 'east', x: 57, y: 4 },
  { direction: 'south', x: 0, y: 62 },
  { direction: 'west', x: -57, y: 4 },
] as const;

/** The arc marks where the wind comes from, and the arrow points downwind. */
export function WindCompass({ fromDegrees }: { fromDegrees: number | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.compass}>
      <Svg width="100%" height="100%" viewBox="-66 -66 132 132">
        <Circle r={45} fill={colors.background} fillOpacity={0.4} stroke={colors.border} />
        {TICK_ANGLES.map((degrees) => (
          <Line
            key={degrees}
            y1={-61}
            y2={degrees % 30 === 0 ? -55 : -58}
            stroke={colors.textSecondary}
            strokeOpacity={degrees % 30 === 0 ? 0.8 : 0.4}
            strokeLinecap="round"
            transform={`rotate(${degrees})`}
          />
        ))}
        {CARDINAL_LABELS.map(({ direction, x, y }) => (
          <SvgText
            key={direction}
            x={x}
            y={y}
            textAnchor="middle"
            fontFamily={fonts.semibold}
            fontSize={textStyles.label.fontSize}
            fill={direction === 'north' ? colors.textPrimary : colors.textSecondary}
          >
            {t(`weather.compass.${direction}`)}
          </SvgText>
        ))}
        {fromDegrees !== undefined && (
          <G transform={`rotate(${fromDegrees})`} strokeLinecap="round" strokeLinejoin="round">
            <Path
              d="M-17 -41.7A45 45 0 0 1 17 -41.7"
              fill="none"
              stroke={colors.info}
              strokeWidth={5}
            />
            <Line y1={-30} y2={14} stroke={colors.textPrimary} strokeWidth={6} />
            <Path
              d="M0 34L-13 7L0 12L13 7Z"
              fill={colors.textPrimary}
              stroke={colors.textPrimary}
              strokeWidth={3}
            />
          </G>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  compass: { width: '38%', maxWidth: 132, aspectRatio: 1 },
});
