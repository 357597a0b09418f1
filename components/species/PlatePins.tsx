import type { KeyMark } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';

import type { Size } from '@/components/ui/zoomTransform';
import { colors, fonts, textStyles } from '@/constants/theme';

import {
  MARK_RING_RADIUS,
  PIN_GUTTER_HEIGHT,
  PIN_RADIUS,
  computePinLayout,
  type PinPlacement,
} from './pinLayout';

const NUMBER_BASELINE_OFFSET = 4.7;

function Pin({ markIndex, mark, pin, leaderEnd }: PinPlacement): ReactElement {
  const leader = (
    <>
      <Line x1={pin.x} y1={pin.y} x2={leaderEnd.x} y2={leaderEnd.y} />
      <Circle cx={mark.x} cy={mark.y} r={MARK_RING_RADIUS} fill="none" />
    </>
  );
  return (
    <G>
      {/* The dark outline keeps the leader visible on a pale body. */}
      <G stroke={colors.background} strokeOpacity={0.45} strokeWidth={2.5}>
        {leader}
      </G>
      <G stroke={colors.primary} strokeWidth={1.25}>
        {leader}
      </G>
      <Circle cx={pin.x} cy={pin.y} r={PIN_RADIUS} fill={colors.primary} />
      <SvgText
        x={pin.x}
        y={pin.y + NUMBER_BASELINE_OFFSET}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={textStyles.footnote.fontSize}
        fill={colors.background}
      >
        {markIndex + 1}
      </SvgText>
    </G>
  );
}

/** Overlays a plate of `size`, and extends `PIN_GUTTER_HEIGHT` above and below it. */
export function PlatePins({ marks, size }: { marks: KeyMark[]; size: Size }): ReactElement {
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={size.width} height={size.height + 2 * PIN_GUTTER_HEIGHT}>
        <G transform={`translate(0 ${PIN_GUTTER_HEIGHT})`}>
          {computePinLayout(marks, size).map((placement) => (
            <Pin key={placement.markIndex} {...placement} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: -PIN_GUTTER_HEIGHT, left: 0, pointerEvents: 'none' },
});
