import type { LabelContext, MapLabel, MapLabelRequest } from './labelCandidates';
import { placeLabels } from './labelPlacement';
import { createIslandRequests, createRegionRequests } from './landLabels';
import { getOtherAreas, getSubareas, type Zone } from './mapData';
import { createLandmarkRequests, createTownRequests } from './pointLabels';
import { createScaleBar } from './scaleBar';
import { COLORS } from './style';
import type { Viewport } from './viewport';
import { createWaterRequests } from './waterLabels';
import { createNeighbourRequests, createSubareaRequests } from './zoneLabels';
import { LAND_ID, ZoneRaster } from './zoneRaster';

/** In descending order of priority. */
function createRequests(context: LabelContext): MapLabelRequest[] {
  const townRequests = createTownRequests(context);
  const landmarkRequests = createLandmarkRequests(context);
  return [
    ...townRequests.major,
    ...createSubareaRequests(context),
    ...createNeighbourRequests(context),
    ...townRequests.minor,
    ...createIslandRequests(context),
    ...landmarkRequests.major,
    ...createWaterRequests(context),
    ...createRegionRequests(context),
    ...landmarkRequests.minor,
  ];
}

/** The colour that covers most of the label's box. */
function getHaloColor({ raster, subareaIds }: LabelContext, { box }: MapLabel): string {
  if (raster.getCoverage(box, [LAND_ID]) >= 0.5) return COLORS.land;
  return raster.getCoverage(box, subareaIds) >= 0.4 ? COLORS.areaFill : COLORS.water;
}

function drawLabel({ text, box, marker, leaderLine }: MapLabel, haloColor: string): string {
  const elements = [
    `<path d="${text.pathData}" transform="translate(${box.center.join(' ')}) rotate(${box.angle})"
      fill="${text.color}" stroke="${haloColor}" stroke-width="1.8" paint-order="stroke"/>`,
  ];
  if (leaderLine) {
    elements.push(
      `<path d="M${leaderLine.join('L')}" stroke="${text.color}" stroke-width="0.45"/>`,
    );
  }
  if (marker) {
    const [x, y] = marker.center;
    elements.push(`<circle cx="${x}" cy="${y}" r="${marker.radius}" fill="${text.color}"/>`);
  }
  return elements.join('');
}

/** Draws the labels and the scale bar. Throws if a subarea number has no valid position. */
export async function drawLabels(area: Zone, viewport: Viewport): Promise<string[]> {
  const subareas = getSubareas(area);
  const context: LabelContext = {
    area,
    viewport,
    subareaIds: subareas.map(({ properties }) => properties.id),
    raster: await ZoneRaster.render(viewport, [...getOtherAreas(area), ...subareas]),
  };
  const scaleBar = createScaleBar(viewport);
  const { labels } = placeLabels(createRequests(context), viewport, [scaleBar.box]);
  return [...labels.map((label) => drawLabel(label, getHaloColor(context, label))), scaleBar.svg];
}
