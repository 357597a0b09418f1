import type { Sharp } from 'sharp';

import type { Frame } from './framing';
import { drawLabels } from './labelLayer';
import { drawCoastline, drawLand } from './landLayer';
import { getOtherAreas, getSubareas, type Zone } from './mapData';
import { COLORS } from './style';
import { drawBackground, rasterizeSvg } from './svg';
import type { Viewport } from './viewport';

function fillZone(viewport: Viewport, zone: Zone, color: string): string {
  return `<path d="${viewport.getPathData(zone)}" fill="${color}"/>`;
}

function strokeZones(viewport: Viewport, zones: Zone[], color: string, width: number): string {
  const pathData = viewport.getPathData({ type: 'FeatureCollection', features: zones });
  return `<path d="${pathData}" stroke="${color}" stroke-width="${width}"/>`;
}

/** Land is drawn over the polygons, because their inland edges are not legal boundaries. */
export async function renderMap(area: Zone, { viewport, pixelSize }: Frame): Promise<Sharp> {
  const elements = [
    drawBackground(viewport, COLORS.water),
    fillZone(viewport, area, COLORS.areaFill),
    strokeZones(viewport, getOtherAreas(area), COLORS.neighbourBoundary, 0.6),
    strokeZones(viewport, getSubareas(area), COLORS.subareaLine, 0.7),
    strokeZones(viewport, [area], COLORS.areaBoundary, 1.8),
    drawLand(viewport, COLORS.land),
    drawCoastline(viewport, area),
    ...(await drawLabels(area, viewport)),
  ];
  return rasterizeSvg(elements, viewport, pixelSize)
    .removeAlpha()
    .webp({ quality: 80, smartSubsample: true });
}

export function renderThumbnail(area: Zone, { viewport, pixelSize }: Frame): Sharp {
  const elements = [
    drawBackground(viewport, COLORS.water),
    fillZone(viewport, area, COLORS.thumbnailAreaFill),
    strokeZones(viewport, [area], COLORS.areaBoundary, 7),
    drawLand(viewport, COLORS.thumbnailLand),
  ];
  return rasterizeSvg(elements, viewport, pixelSize)
    .removeAlpha()
    .webp({ quality: 78, smartSubsample: true });
}
