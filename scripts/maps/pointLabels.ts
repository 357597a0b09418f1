import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { createSquareBox, getDistance, padBox } from './geometry';
import {
  createLeaderLabels,
  createMarkerLabels,
  sortByCost,
  type LabelContext,
  type MapLabel,
  type MapLabelRequest,
} from './labelCandidates';
import { landmarks, towns, type PointOfInterest } from './mapData';
import { COLORS } from './style';
import { outlineText, type TextStyle } from './textOutline';
import { LAND_ID } from './zoneRaster';

const MAJOR_TOWN_STYLE: TextStyle = { font: 'semibold', fontSize: 11, color: COLORS.primaryText };
const MINOR_TOWN_STYLE: TextStyle = { font: 'medium', fontSize: 8, color: COLORS.secondaryText };
const MAJOR_LANDMARK_STYLE: TextStyle = { ...MINOR_TOWN_STYLE, fontSize: 6.5 };
const MINOR_LANDMARK_STYLE: TextStyle = { font: 'regular', fontSize: 5.5, color: COLORS.landText };
const MARKER_RADIUS_EM = 0.16;
const LEADER_LENGTHS = [6, 11, 17, 24];
const MAX_AREA_DISTANCE = 5;
const MIN_LANDMARK_SPACING = 14;

/** On maps of a smaller scale, minor towns outside the area are omitted. */
const MAX_DETAIL_METRES_PER_POINT = 280;

/** The largest fraction of an unobstructed label that may lie across the coastline. */
const MAX_COASTLINE_OVERLAP = 0.2;

export interface RankedRequests {
  major: MapLabelRequest[];
  minor: MapLabelRequest[];
}

function isNearArea(context: LabelContext, { position }: PointOfInterest): boolean {
  const searchBox = createSquareBox(
    context.viewport.projectToPixel(position),
    2 * MAX_AREA_DISTANCE,
  );
  return (
    booleanPointInPolygon(position, context.area) ||
    context.raster.getCoverage(searchBox, context.subareaIds) > 0
  );
}

function isUnobstructed({ raster }: LabelContext, { box }: MapLabel): boolean {
  const landCoverage = raster.getCoverage(box, [LAND_ID]);
  return (
    Math.min(landCoverage, 1 - landCoverage) <= MAX_COASTLINE_OVERLAP &&
    !raster.crossesBoundary(padBox(box, 1))
  );
}

/** Labels on land come first; labels on the area's water or across a boundary come last. */
function sortByBackground({ raster, subareaIds }: LabelContext, labels: MapLabel[]): MapLabel[] {
  return sortByCost(
    labels,
    ({ box }) =>
      raster.getCoverage(box, subareaIds) -
      raster.getCoverage(box, [LAND_ID]) +
      Number(raster.crossesBoundary(padBox(box, 1))),
  );
}

function createAdjacentLabels(
  context: LabelContext,
  { name, position }: PointOfInterest,
  style: TextStyle,
): MapLabel[] {
  const point = context.viewport.projectToPixel(position);
  const radius = style.fontSize * MARKER_RADIUS_EM;
  return sortByBackground(context, createMarkerLabels(outlineText(name, style), point, radius));
}

/** Unobstructed candidates in MAJOR_LANDMARK_STYLE: adjacent ones, then ones with a leader line. */
function createCompactLabels(context: LabelContext, feature: PointOfInterest): MapLabel[] {
  const text = outlineText(feature.name, MAJOR_LANDMARK_STYLE);
  const point = context.viewport.projectToPixel(feature.position);
  return [
    ...createAdjacentLabels(context, feature, MAJOR_LANDMARK_STYLE),
    ...LEADER_LENGTHS.flatMap((length) =>
      sortByBackground(context, createLeaderLabels(text, point, length)),
    ),
  ].filter((label) => isUnobstructed(context, label));
}

export function createTownRequests(context: LabelContext): RankedRequests {
  const { viewport, raster } = context;
  const requests: RankedRequests = { major: [], minor: [] };
  for (const town of towns.filter(({ position }) => viewport.contains(position))) {
    const id = town.name;
    const labels = createAdjacentLabels(context, town, MINOR_TOWN_STYLE).filter(
      ({ box }) => !raster.crossesBoundary(box),
    );
    if (!isNearArea(context, town)) {
      if (town.isMajor || viewport.metresPerPoint <= MAX_DETAIL_METRES_PER_POINT) {
        requests.minor.push({ id, candidates: labels });
      }
      continue;
    }
    const reservedBox = createSquareBox(viewport.projectToPixel(town.position), 4);
    const fallbackLabels = [...labels, ...createCompactLabels(context, town)];
    if (town.isMajor) {
      const majorLabels = createAdjacentLabels(context, town, MAJOR_TOWN_STYLE).filter(
        ({ box }) => !raster.crossesBoundary(box),
      );
      requests.major.push({ id, reservedBox, candidates: [...majorLabels, ...fallbackLabels] });
    } else {
      requests.minor.push({ id, reservedBox, candidates: fallbackLabels });
    }
  }
  return requests;
}

/** Thins the landmarks of the area. Earlier entries in landmarks.json take precedence. */
function selectLandmarks(context: LabelContext): PointOfInterest[] {
  const { viewport } = context;
  const selected: PointOfInterest[] = [];
  for (const landmark of landmarks.filter((feature) => isNearArea(context, feature))) {
    const point = viewport.projectToPixel(landmark.position);
    const distances = selected.map(({ position }) =>
      getDistance(viewport.projectToPixel(position), point),
    );
    if (Math.min(...distances) >= MIN_LANDMARK_SPACING) selected.push(landmark);
  }
  return selected;
}

export function createLandmarkRequests(context: LabelContext): RankedRequests {
  const requests: RankedRequests = { major: [], minor: [] };
  for (const landmark of selectLandmarks(context)) {
    const id = landmark.name;
    if (landmark.isMajor) {
      requests.major.push({ id, candidates: createCompactLabels(context, landmark) });
    } else {
      const labels = createAdjacentLabels(context, landmark, MINOR_LANDMARK_STYLE);
      requests.minor.push({
        id,
        candidates: labels.filter((label) => isUnobstructed(context, label)),
      });
    }
  }
  return requests;
}
