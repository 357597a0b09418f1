import type { Season } from '@saltchuck/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '@/constants/theme';
import { formatSeason } from '@/locales/formatDates';

const PERFORATED_OUTLINE_PATH = [
  'M0 0',
  'h2a3 3 0 0 0 6 0h2'.repeat(30),
  'v2a3 3 0 0 0 0 6v2'.repeat(21),
  'h-2a3 3 0 0 0 -6 0h-2'.repeat(30),
  'v-2a3 3 0 0 0 0 -6v-2'.repeat(21),
].join('');

const SALMON_PATH =
  'M62 82C78 66 106 58 136 57L148 42Q160 46 166 59Q180 61 192 65L199 60L202 68L214 72' +
  'Q226 62 242 57Q233 79 242 102Q226 97 214 87L202 90L198 103L183 95Q170 98 158 100' +
  'L157 111L143 101Q126 102 112 100L115 112L99 98C82 95 69 90 62 82Z';
const GILL_PATH = 'M94 68q9 13 0 26';
const WAVES_PATH = `M60 130q7.5-6 15 0${'t15 0'.repeat(11)}`;

/** The stamp of a season whose artwork is not on the phone. */
export function PlainStamp({ season }: { season: Season }): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 300 210">
        <Path d={PERFORATED_OUTLINE_PATH} fill={colors.stampPaper} />
        <Rect x={16} y={16} width={268} height={178} fill={colors.heroTeal} />
        <Path d={SALMON_PATH} fill={colors.stampPaper} />
        <Circle cx={80} cy={78} r={2.2} fill={colors.heroTeal} />
        <G fill="none" strokeLinecap="round">
          <Rect x={12} y={12} width={276} height={186} stroke={colors.heroTeal} strokeWidth={0.8} />
          <Path d={GILL_PATH} stroke={colors.heroTeal} strokeWidth={1.5} />
          <Path d={WAVES_PATH} stroke={colors.primary} strokeWidth={2} />
        </G>
        <SvgText
          x={150}
          y={172}
          textAnchor="middle"
          fontFamily={fonts.semibold}
          fontSize={28}
          fill={colors.stampPaper}
        >
          {formatSeason(season)}
        </SvgText>
      </Svg>
    </View>
  );
}
