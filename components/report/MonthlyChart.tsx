import { computeChartColumns, type ChartColumn, type ReportGroup } from '@saltchuck/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { colors, fonts, textStyles } from '@/constants/theme';
import { formatKeptAndReleased, formatMonth } from '@/locales/formatReport';

import { SERIES_COLORS } from './seriesColors';

const CHART_HEIGHT = 164;
/** A narrower chart labels each month with its initial. */
const MIN_FULL_LABEL_WIDTH = 300;
const LABEL_FONT_SIZE = textStyles.tab.fontSize;
const DIGIT_WIDTH_EM = 0.72;

interface MonthColumnProps {
  column: ChartColumn;
  isNarrow: boolean;
  totalFontSize: number;
}

/** Returns the font size at which the longest total fits within its column. */
function getTotalFontSize(months: ReportGroup[], chartWidth: number): number {
  const digitCount = Math.max(...months.map(({ total }) => String(total).length));
  return Math.min(LABEL_FONT_SIZE, chartWidth / months.length / (digitCount * DIGIT_WIDTH_EM));
}

function MonthColumn({ column, isNarrow, totalFontSize }: MonthColumnProps): ReactElement {
  const { month, segments, centerX, totalLabelY, monthLabelY } = column;
  const monthName = formatMonth(month.id, 'shortMonth');
  const labelProps = {
    x: centerX,
    textAnchor: 'middle',
    fill: month.total > 0 ? colors.textPrimary : colors.textMuted,
  } as const;

  return (
    <G>
      {segments.map(({ type, rect }) => (
        <Rect key={type} {...rect} fill={SERIES_COLORS[type]} />
      ))}
      {month.total > 0 && (
        <SvgText {...labelProps} y={totalLabelY} fontFamily={fonts.bold} fontSize={totalFontSize}>
          {month.total}
        </SvgText>
      )}
      <SvgText {...labelProps} y={monthLabelY} fontFamily={fonts.medium} fontSize={LABEL_FONT_SIZE}>
        {isNarrow ? monthName.charAt(0) : monthName}
      </SvgText>
    </G>
  );
}

export function MonthlyChart({ months }: { months: ReportGroup[] }): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(MIN_FULL_LABEL_WIDTH);
  const monthDescriptions = months
    .filter((month) => month.total > 0)
    .map((month) =>
      t('common.labelWithValue', {
        label: formatMonth(month.id),
        value: formatKeptAndReleased(month),
      }),
    );

  return (
    <View
      accessible
      role="img"
      aria-label={[t('report.byMonth'), ...monthDescriptions].join('. ')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {computeChartColumns(months, { width, height: CHART_HEIGHT }).map((column) => (
          <MonthColumn
            key={column.month.id}
            column={column}
            isNarrow={width < MIN_FULL_LABEL_WIDTH}
            totalFontSize={getTotalFontSize(months, width)}
          />
        ))}
      </Svg>
    </View>
  );
}
