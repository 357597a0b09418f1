import { bbox } from '@turf/bbox';

import type { Point, Size } from './geometry';
import type { Zone } from './mapData';
import { MAP_WIDTH } from './style';
import { createViewport, getAspectRatio, getBounds, type Bounds, type Viewport } from './viewport';
import { ZoneRaster } from './zoneRaster';

const MAP_HEIGHT_PIXELS = 2600;
const THUMBNAIL_SIZE_PIXELS = 240;
const MAX_FILL_RATIO = 0.88;
const MIN_WIDTH_METRES = 38_000;
const FIRST_OFFSHORE_AREA = 101;

/** Keeps part of the coast visible on the maps of offshore areas. */
const OFFSHORE_MARGIN_METRES = 24_000;

export interface Frame {
  viewport: Viewport;
  pixelSize: Size;
}

/** Bounds of the area's water. The polygon's own bounds extend about 15 km inland. */
export async function measureWaterBounds(area: Zone): Promise<Bounds> {
  const [west, south, east, north] = bbox(area);
  const viewport = createViewport({ west, south, east, north }, MAP_WIDTH, 1);
  const raster = await ZoneRaster.render(viewport, [area]);
  const topLeft: Point = [Infinity, Infinity];
  const bottomRight: Point = [-Infinity, -Infinity];
  for (const { point } of raster.getAnchors(area.properties.id)) {
    for (const axis of [0, 1] as const) {
      topLeft[axis] = Math.min(topLeft[axis], point[axis]);
      bottomRight[axis] = Math.max(bottomRight[axis], point[axis]);
    }
  }
  return getBounds(viewport, topLeft, bottomRight);
}

/** Ranges from 1 (square) for wide areas to 1.5 (portrait) for tall areas. */
function getMapAspectRatio(waterBounds: Bounds): number {
  return Math.min(1.5, Math.max(1, 0.8 + getAspectRatio(waterBounds) / 2));
}

function createFrame(area: Zone, waterBounds: Bounds, pixelSize: Size): Frame {
  const height = (MAP_WIDTH * pixelSize.height) / pixelSize.width;
  const fittedWidthMetres = createViewport(waterBounds, height, 1).metresPerPoint * MAP_WIDTH;
  const marginMetres = area.properties.area >= FIRST_OFFSHORE_AREA ? OFFSHORE_MARGIN_METRES : 0;
  const widthMetres = Math.max(MIN_WIDTH_METRES, fittedWidthMetres + 2 * marginMetres);
  const fillRatio = Math.min(MAX_FILL_RATIO, fittedWidthMetres / widthMetres);
  return { viewport: createViewport(waterBounds, height, fillRatio), pixelSize };
}

export function createMapFrame(area: Zone, waterBounds: Bounds): Frame {
  const width = Math.round(MAP_HEIGHT_PIXELS / getMapAspectRatio(waterBounds));
  return createFrame(area, waterBounds, { width, height: MAP_HEIGHT_PIXELS });
}

export function createThumbnailFrame(area: Zone, waterBounds: Bounds): Frame {
  return createFrame(area, waterBounds, {
    width: THUMBNAIL_SIZE_PIXELS,
    height: THUMBNAIL_SIZE_PIXELS,
  });
}
