import { minBy } from 'es-toolkit/array';

import type { Point, Size } from '@/components/ui/zoomTransform';

/** The space reserved for two lines of text and the leader line, so that no text is measured. */
export const LABEL_SIZE: Size = { width: 108, height: 40 };
const OBSTACLE_SIZE: Size = { width: 16, height: 16 };

/** A point of the map at scale 1, and the side of it on which the label is drawn. */
interface LabelAnchor extends Point {
  side: 'above' | 'below';
}

export interface LabelRequest {
  /** The centre of the labelled shape, which no other label may cover. */
  center: Point;
  anchors: LabelAnchor[];
}

export interface LabelPlacement extends LabelAnchor {
  /** At this scale and every larger one, the label overlaps nothing. */
  minScale: number;
}

/** Keeps its size on screen, centred `offsetY` below a point that moves with the map's scale. */
interface ScreenBox extends Point, Size {
  offsetY: number;
  minScale: number;
}

function createLabelBox({ x, y, side }: LabelAnchor, minScale = 0): ScreenBox {
  const offsetY = LABEL_SIZE.height * (side === 'above' ? -0.5 : 0.5);
  return { x, y, ...LABEL_SIZE, offsetY, minScale };
}

function createObstacleBox(point: Point): ScreenBox {
  return { ...point, ...OBSTACLE_SIZE, offsetY: 0, minScale: 0 };
}

/** Returns the scale from which `box` stays clear of `other` whenever `other` is visible. */
function getSeparationScale(box: ScreenBox, other: ScreenBox): number {
  const deltaX = other.x - box.x;
  const deltaY = other.y - box.y;
  const minDistanceX = (box.width + other.width) / 2;
  const minDistanceY =
    (box.height + other.height) / 2 + Math.sign(deltaY) * (box.offsetY - other.offsetY);
  const scale = Math.min(minDistanceX / Math.abs(deltaX), minDistanceY / Math.abs(deltaY));
  return scale > other.minScale ? scale : 0;
}

/** Returns the scale from which a label at `anchor` is inside the edges of the map. */
function getContainmentScale({ x, y, side }: LabelAnchor, mapSize: Size): number {
  return Math.max(
    LABEL_SIZE.width / 2 / Math.min(x, mapSize.width - x),
    LABEL_SIZE.height / (side === 'above' ? y : mapSize.height - y),
  );
}

/** Gives each label the anchor that shows it at the smallest scale. Earlier labels have priority. */
export function computeLabelLayout<Label extends LabelRequest>(
  labels: Label[],
  obstacles: Point[],
  mapSize: Size,
): (Label & LabelPlacement)[] {
  const labelBoxes: ScreenBox[] = [];
  return labels.flatMap((label) => {
    const otherCenters = labels.filter((other) => other !== label).map(({ center }) => center);
    const boxes = [...labelBoxes, ...[...obstacles, ...otherCenters].map(createObstacleBox)];
    const candidates = label.anchors.map((anchor) => {
      const box = createLabelBox(anchor);
      const scales = boxes.map((other) => getSeparationScale(box, other));
      return { ...anchor, minScale: Math.max(getContainmentScale(anchor, mapSize), ...scales) };
    });
    const placement = minBy(candidates, ({ minScale }) => minScale);
    if (!placement || placement.minScale === Infinity) return [];
    labelBoxes.push(createLabelBox(placement, placement.minScale));
    return { ...label, ...placement };
  });
}
