import { partition, sortBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';

import type { Point, Size } from '@/components/ui/zoomTransform';

export const PIN_RADIUS = 12;
export const MARK_RING_RADIUS = 10;
/** The space that the pins take above and below the plate. */
export const PIN_GUTTER_HEIGHT = 2 * PIN_RADIUS;
const MIN_PIN_SPACING = 2 * PIN_RADIUS + 10;

/** All points are in pixels from the plate's top left corner. */
export interface PinPlacement {
  markIndex: number;
  mark: Point;
  pin: Point;
  /** Where the leader line meets the ring around `mark`. */
  leaderEnd: Point;
}

type IndexedMark = Pick<PinPlacement, 'markIndex' | 'mark'>;

/** Returns the mean of two solutions that both keep the spacing: shifting right and shifting left. */
function getSpacedX(sortedXs: number[], index: number): number {
  const shiftedXs = sortedXs.map((x, otherIndex) => x + (index - otherIndex) * MIN_PIN_SPACING);
  return (Math.max(...shiftedXs.slice(0, index + 1)) + Math.min(...shiftedXs.slice(index))) / 2;
}

function getLeaderEnd(mark: Point, pin: Point): Point {
  const fraction = MARK_RING_RADIUS / Math.hypot(pin.x - mark.x, pin.y - mark.y);
  return { x: mark.x + (pin.x - mark.x) * fraction, y: mark.y + (pin.y - mark.y) * fraction };
}

function computeRowLayout(sortedMarks: IndexedMark[], y: number, width: number): PinPlacement[] {
  const preferredXs = sortedMarks.map(({ mark }, index) =>
    clamp(
      mark.x,
      PIN_RADIUS + index * MIN_PIN_SPACING,
      width - PIN_RADIUS - (sortedMarks.length - 1 - index) * MIN_PIN_SPACING,
    ),
  );
  return sortedMarks.map(({ markIndex, mark }, index) => {
    const pin = { x: getSpacedX(preferredXs, index), y };
    return { markIndex, mark, pin, leaderEnd: getLeaderEnd(mark, pin) };
  });
}

/** Positions each pin outside the plate, beyond the horizontal edge that is nearer to its mark. */
export function computePinLayout(
  markFractions: readonly Point[],
  { width, height }: Size,
): PinPlacement[] {
  const marks = markFractions.map(({ x, y }, markIndex) => ({
    markIndex,
    mark: { x: x * width, y: y * height },
  }));
  const [upperMarks, lowerMarks] = partition(
    sortBy(marks, [({ mark }) => mark.x]),
    ({ mark }) => mark.y < height / 2,
  );
  return [
    ...computeRowLayout(upperMarks, -PIN_RADIUS, width),
    ...computeRowLayout(lowerMarks, height + PIN_RADIUS, width),
  ];
}
