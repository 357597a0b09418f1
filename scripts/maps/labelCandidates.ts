import { createAdjacentBox, getDistance, translatePoint, type Point } from './geometry';
import type { Candidate, LabelRequest } from './labelPlacement';
import type { Zone } from './mapData';
import type { TextOutline } from './textOutline';
import type { Viewport } from './viewport';
import type { Anchor, ZoneRaster } from './zoneRaster';

/** Text rotations in degrees, in descending order of preference. */
export const TEXT_ANGLES = [0, 15, -15, 30, -30, 45, -45, 60, -60, 75, -75, -90];

const MARKER_DIRECTIONS = [0, 180, 270, 90, 315, 225, 45, 135];
const MARKER_GAP = 1.8;
const LEADER_DIRECTIONS = Array.from({ length: 24 }, (_, index) => index * 15);
const LEADER_GAP = 1;
const LEADER_MARKER_RADIUS = 0.7;

export interface MapLabel extends Candidate {
  text: TextOutline;
}

export type MapLabelRequest = LabelRequest<MapLabel>;

export interface LabelContext {
  area: Zone;
  subareaIds: string[];
  viewport: Viewport;
  /** Holds the subareas of `area` and all other areas. */
  raster: ZoneRaster;
}

export function createCenteredLabel(text: TextOutline, center: Point, angle = 0): MapLabel {
  return { text, box: { center, width: text.width, height: text.height, angle } };
}

export function createMarkerLabels(text: TextOutline, center: Point, radius: number): MapLabel[] {
  return MARKER_DIRECTIONS.map((direction) => ({
    text,
    box: createAdjacentBox(translatePoint(center, direction, radius + MARKER_GAP), direction, text),
    marker: { center, radius },
  }));
}

export function createLeaderLabels(text: TextOutline, start: Point, length: number): MapLabel[] {
  return LEADER_DIRECTIONS.map((direction) => ({
    text,
    box: createAdjacentBox(translatePoint(start, direction, length + LEADER_GAP), direction, text),
    marker: { center: start, radius: LEADER_MARKER_RADIUS },
    leaderLine: [start, translatePoint(start, direction, length)],
  }));
}

/** Selects the first `maxCount` anchors that are at least `minSpacing` apart. */
export function selectAnchors(
  anchors: Anchor[],
  { maxCount, minSpacing }: { maxCount: number; minSpacing: number },
): Anchor[] {
  const selected: Anchor[] = [];
  for (const anchor of anchors) {
    if (selected.length === maxCount) break;
    if (selected.every(({ point }) => getDistance(point, anchor.point) >= minSpacing)) {
      selected.push(anchor);
    }
  }
  return selected;
}

/** Stable ascending sort that evaluates `getCost` once per item. */
export function sortByCost<T>(items: T[], getCost: (item: T) => number): T[] {
  return items
    .map((item) => ({ item, cost: getCost(item) }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ item }) => item);
}
