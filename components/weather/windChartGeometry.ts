import {
  findPeakKn,
  getFisheryDate,
  STRONG_WIND_KN,
  type HourlyConditions,
  type IsoDate,
} from '@saltchuck/domain';
import { area, curveMonotoneX, type Area } from 'd3-shape';
import { uniq } from 'es-toolkit/array';

import type { Size } from '@/components/ui/zoomTransform';

const HEADROOM_FACTOR = 1.12;

export interface DaySpan {
  date: IsoDate;
  x: number;
  width: number;
}

interface WindChartGeometry {
  windLine: string;
  windArea: string;
  gustLine: string;
  strongWindY: number;
  days: DaySpan[];
}

/** `hours` are at least 2 and consecutive. A missing value leaves a gap in its path. */
export function computeWindChart(
  hours: HourlyConditions[],
  { width, height }: Size,
): WindChartGeometry {
  const peaksKn = [findPeakKn(hours, 'windKn') ?? 0, findPeakKn(hours, 'gustKn') ?? 0];
  const maxKn = Math.max(STRONG_WIND_KN, ...peaksKn) * HEADROOM_FACTOR;
  const getX = (index: number): number => Math.min(index / (hours.length - 1), 1) * width;
  const getY = (speedKn: number): number => height * (1 - speedKn / maxKn);

  function createArea(field: 'windKn' | 'gustKn'): Area<HourlyConditions> {
    return area<HourlyConditions>()
      .defined((hour) => hour[field] !== undefined)
      .x((_, index) => getX(index))
      .y0(height)
      .y1((hour) => getY(hour[field] ?? 0))
      .curve(curveMonotoneX);
  }

  const dates = hours.map(({ time }) => getFisheryDate(new Date(time)));
  return {
    windLine: createArea('windKn').lineY1()(hours) ?? '',
    windArea: createArea('windKn')(hours) ?? '',
    gustLine: createArea('gustKn').lineY1()(hours) ?? '',
    strongWindY: getY(STRONG_WIND_KN),
    days: uniq(dates).map((date) => {
      const x = getX(dates.indexOf(date));
      return { date, x, width: getX(dates.lastIndexOf(date) + 1) - x };
    }),
  };
}
