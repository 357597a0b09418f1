import { createSquareBox, getDistance, padBox, sampleBox } from './geometry';
import {
  createCenteredLabel,
  sortByCost,
  TEXT_ANGLES,
  type LabelContext,
  type MapLabelRequest,
} from './labelCandidates';
import { islands, regions, type NamedPosition } from './mapData';
import { COLORS } from './style';
import { outlineText, type TextStyle } from './textOutline';
import { LAND_ID } from './zoneRaster';

const REGION_STYLE: TextStyle = {
  font: 'medium',
  fontSize: 7.5,
  color: COLORS.regionText,
  letterSpacing: 0.2,
};
const ISLAND_FONT_SIZES = [8, 6.8, 5.5];
const ISLAND_SEARCH_METRES = 4000;
const MIN_LAND_COVERAGE = 0.97;

function createIslandRequest(
  { viewport, raster }: LabelContext,
  island: NamedPosition,
): MapLabelRequest {
  const origin = viewport.projectToPixel(island.position);
  const searchSize = ISLAND_SEARCH_METRES / viewport.metresPerPoint;
  const centers = sampleBox(createSquareBox(origin, searchSize), 7, 7);
  const names = [island.name, island.name.replace(/Island$/, 'I.')];
  const candidates = ISLAND_FONT_SIZES.flatMap((fontSize) =>
    names.flatMap((name) => {
      const text = outlineText(name, { font: 'medium', fontSize, color: COLORS.landText });
      const labels = centers
        .flatMap((center) => TEXT_ANGLES.map((angle) => createCenteredLabel(text, center, angle)))
        .filter(({ box }) => raster.getCoverage(padBox(box, 0.5), [LAND_ID]) >= MIN_LAND_COVERAGE);
      return sortByCost(labels, ({ box }) => getDistance(box.center, origin) + Math.abs(box.angle));
    }),
  );
  return { id: island.name, candidates };
}

export function createIslandRequests(context: LabelContext): MapLabelRequest[] {
  return islands
    .filter(({ position }) => context.viewport.contains(position))
    .map((island) => createIslandRequest(context, island));
}

export function createRegionRequests({ viewport, raster }: LabelContext): MapLabelRequest[] {
  return regions.map(({ name, positions }) => {
    const text = outlineText(name.toUpperCase(), REGION_STYLE);
    const candidates = positions
      .map((position) => createCenteredLabel(text, viewport.projectToPixel(position)))
      .filter(({ box }) => raster.getCoverage(padBox(box, 3), [LAND_ID]) >= MIN_LAND_COVERAGE);
    return { id: name, candidates };
  });
}
