import type { Catch } from '../logbook';
import type { ReportGroup } from './catchReport';

const BAR_WIDTH_RATIO = 0.7;
const SEGMENT_GAP = 2;
const SEGMENT_RADIUS = 3;
/** Keeps a count of 1 visible beside a count of hundreds. */
const MIN_SEGMENT_HEIGHT = 3;
const TOP_MARGIN = 24;
const BOTTOM_MARGIN = 24;
const TOTAL_LABEL_OFFSET = 6;
const MONTH_LABEL_OFFSET = 18;

interface ChartSegment {
  /** `empty` marks a month without a catch. */
  type: Catch['disposition'] | 'empty';
  rect: { x: number; y: number; width: number; height: number; rx: number };
}

export interface ChartColumn {
  month: ReportGroup;
  segments: ChartSegment[];
  centerX: number;
  totalLabelY: number;
  monthLabelY: number;
}

/** Lays out one stacked bar per month, kept below released, in SVG coordinates. */
export function computeChartColumns(
  months: readonly ReportGroup[],
  size: { width: number; height: number },
): ChartColumn[] {
  const columnWidth = size.width / months.length;
  const width = columnWidth * BAR_WIDTH_RATIO;
  const baselineY = size.height - BOTTOM_MARGIN;
  const unitHeight = (baselineY - TOP_MARGIN) / Math.max(1, ...months.map(({ total }) => total));

  return months.map((month, index) => {
    const centerX = (index + 0.5) * columnWidth;
    const segments: ChartSegment[] = [];
    let y = baselineY + SEGMENT_GAP;

    function addSegment(type: ChartSegment['type'], count: number): void {
      const height = Math.max(count * unitHeight, MIN_SEGMENT_HEIGHT);
      y -= height + SEGMENT_GAP;
      segments.push({
        type,
        rect: { x: centerX - width / 2, y, width, height, rx: SEGMENT_RADIUS },
      });
    }

    if (month.kept > 0) addSegment('kept', month.kept);
    if (month.released > 0) addSegment('released', month.released);
    if (month.total === 0) addSegment('empty', 0);

    return {
      month,
      segments,
      centerX,
      totalLabelY: y - TOTAL_LABEL_OFFSET,
      monthLabelY: baselineY + MONTH_LABEL_OFFSET,
    };
  });
}
