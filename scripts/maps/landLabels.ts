import { createSquareBox, getDistance, padBox, sampleBox } from './geometry';
import {
  createCenteredLabel,
  createMarkerLabels,
  sortByCost,
  TEXT_ANGLES,
  type LabelContext,
  type MapLabelRequest,
} from './labelCandidates';
import { islands, landmarks, towns, type NamedPosition, type Town } from './mapData';
import { COLORS } from './style';
import { outlineText, type TextStyle } from './textOutline';
import { LAND_ID } from './zoneRaster';

const PRIMARY_TOWN_STYLE: TextStyle = { font: 'semibold', fontSize: 11, color: COLORS.primaryText };
const SECONDARY_TOWN_STYLE: TextStyle = { font: 'medium', fontSize: 8, color: COLORS.secondaryText };
const LANDMARK_STYLE: TextStyle = { font: 'regular', fontSize: 5.5, color: COLORS.landText };
const ISLAND_FONT_SIZES = [8.5, 7, 5.5];
const MARKER_RADIUS_EM = 0.16;
const AREA_PROXIMITY = { town: 25, landmark: 4 };
const MIN_LANDMARK_SPACING = 16;
const MIN_ISLAND_COVERAGE = 0.97;
const ISLAND_SEARCH_METRES = 4000;

/** A landmark label is rejected when a larger fraction of it lies across the coastline. */
const MAX_COASTLINE_OVERLAP = 0.2;

function isVisible({ viewport }: LabelContext, { position }: NamedPosition): boolean {
  const [x, y] = viewport.project(position);
  return x > 0 && x < viewport.width && y > 0 && y < viewport.height;
}

function isNearArea(context: LabelContext, { position }: NamedPosition, distance: number): boolean {
  const searchBox = createSquareBox(context.viewport.project(position), 2 * distance);
  return context.raster.getCoverage(searchBox, context.subareaIds) > 0;
}

function isPrimaryTown(context: LabelContext, town: Town): boolean {
  return town.isMajor && isNearArea(context, town, AREA_PROXIMITY.town);
}

/** Candidates on land come first, and candidates on the area's own water last. */
function createMarkerRequest(
  { viewport, raster, subareaIds }: LabelContext,
  { name, position }: NamedPosition,
  style: TextStyle,
): MapLabelRequest {
  const radius = style.fontSize * MARKER_RADIUS_EM;
  const candidates = sortByCost(
    createMarkerLabels(outlineText(name, style), viewport.project(position), radius),
    ({ box }) => raster.getCoverage(box, subareaIds) - raster.getCoverage(box, [LAND_ID]),
  );
  return { id: name, candidates };
}

export function createPrimaryTownRequests(context: LabelContext): MapLabelRequest[] {
  const styles = [PRIMARY_TOWN_STYLE, { ...PRIMARY_TOWN_STYLE, fontSize: SECONDARY_TOWN_STYLE.fontSize }];
  return towns
    .filter((town) => isPrimaryTown(context, town))
    .map((town) => ({
      id: town.name,
      candidates: styles.flatMap((style) => createMarkerRequest(context, town, style).candidates),
    }));
}

export function createSecondaryTownRequests(context: LabelContext): MapLabelRequest[] {
  return towns
    .filter((town) => isVisible(context, town) && !isPrimaryTown(context, town))
    .map((town) => createMarkerRequest(context, town, SECONDARY_TOWN_STYLE));
}

/** Thins the landmarks of the area. Earlier entries in landmarks.json take precedence. */
function selectLandmarks(context: LabelContext): NamedPosition[] {
  const { project } = context.viewport;
  const selected: NamedPosition[] = [];
  for (const landmark of landmarks) {
    if (!isNearArea(context, landmark, AREA_PROXIMITY.landmark)) continue;
    const point = project(landmark.position);
    if (selected.every(({ position }) => getDistance(project(position), point) >= MIN_LANDMARK_SPACING)) {
      selected.push(landmark);
    }
  }
  return selected;
}

export function createLandmarkRequests(context: LabelContext): MapLabelRequest[] {
  return selectLandmarks(context).map((landmark) => {
    const { id, candidates } = createMarkerRequest(context, landmark, LANDMARK_STYLE);
    return {
      id,
      candidates: candidates.filter(({ box }) => {
        const landCoverage = context.raster.getCoverage(box, [LAND_ID]);
        return Math.min(landCoverage, 1 - landCoverage) <= MAX_COASTLINE_OVERLAP;
      }),
    };
  });
}

function createIslandRequest({ viewport, raster }: LabelContext, island: NamedPosition): MapLabelRequest {
  const origin = viewport.project(island.position);
  const searchSize = ISLAND_SEARCH_METRES / viewport.metresPerPoint;
  const centers = sampleBox(createSquareBox(origin, searchSize), 7, 7);
  const names = [island.name, island.name.replace(/Island$/, 'I.')];
  const candidates = ISLAND_FONT_SIZES.flatMap((fontSize) =>
    names.flatMap((name) => {
      const text = outlineText(name, { font: 'medium', fontSize, color: COLORS.landText });
      const labels = centers
        .flatMap((center) => TEXT_ANGLES.map((angle) => createCenteredLabel(text, center, angle)))
        .filter(({ box }) => raster.getCoverage(padBox(box, 0.5), [LAND_ID]) >= MIN_ISLAND_COVERAGE);
      return sortByCost(labels, ({ box }) => getDistance(box.center, origin) + Math.abs(box.angle));
    }),
  );
  return { id: island.name, candidates };
}

export function createIslandRequests(context: LabelContext): MapLabelRequest[] {
  return islands
    .filter((island) => isVisible(context, island))
    .map((island) => createIslandRequest(context, island));
}
