import { bbox } from '@turf/bbox';

import type { Point, Size } from './geometry';
import type { Zone } from './mapData';
import { MAP_WIDTH } from './style';
import { createViewport, getAspectRatio, getBounds, type Bounds, type Viewport } from './viewport';
import { ZoneRaster } from './zoneRaster';

const MAP_HEIGHT_PIXELS = 2600;
const THUMBNAIL_SIZE_PIXELS = 240;
const MIN_ASPECT_RATIO = 1.2;
const MAX_ASPECT_RATIO = 1.5;
const MAP_FILL_RATIO = 0.86;
const THUMBNAIL_FILL_RATIO = 0.88;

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

export function createMapFrame(waterBounds: Bounds): Frame {
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, getAspectRatio(waterBounds)));
  const pixelSize = { width: Math.round(MAP_HEIGHT_PIXELS / aspectRatio), height: MAP_HEIGHT_PIXELS };
  const height = (MAP_WIDTH * pixelSize.height) / pixelSize.width;
  return { viewport: createViewport(waterBounds, height, MAP_FILL_RATIO), pixelSize };
}

export function createThumbnailFrame(waterBounds: Bounds): Frame {
  return {
    viewport: createViewport(waterBounds, MAP_WIDTH, THUMBNAIL_FILL_RATIO),
    pixelSize: { width: THUMBNAIL_SIZE_PIXELS, height: THUMBNAIL_SIZE_PIXELS },
  };
}
