import { geoMercator, geoPath, geoTransform, type GeoPermissibleObjects } from 'd3-geo';

import type { Point, Size } from './geometry';
import type { Position } from './mapData';
import { MAP_WIDTH } from './style';

const EARTH_RADIUS_METRES = 6_371_000;

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** A Web Mercator canvas. */
export interface Viewport extends Size {
  projectToPixel(position: Position): Point;
  unproject(point: Point): Position;
  contains(position: Position): boolean;
  getPathData(geometry: GeoPermissibleObjects): string;
  /** At the latitude of the canvas centre. */
  metresPerPoint: number;
}

const unitMercator = geoMercator().scale(1).translate([0, 0]);

function projectToUnit(position: Position): Point {
  return unitMercator(position) as Point;
}

function getUnitExtent({ west, south, east, north }: Bounds): Size & { center: Point } {
  const [left, top] = projectToUnit([west, north]);
  const [right, bottom] = projectToUnit([east, south]);
  return {
    center: [(left + right) / 2, (top + bottom) / 2],
    width: right - left,
    height: bottom - top,
  };
}

/** Projected height divided by projected width. */
export function getAspectRatio(bounds: Bounds): number {
  const { width, height } = getUnitExtent(bounds);
  return height / width;
}

/** Centres `bounds` on a MAP_WIDTH × `height` canvas, spanning `fillRatio` of the limiting side. */
export function createViewport(bounds: Bounds, height: number, fillRatio: number): Viewport {
  const extent = getUnitExtent(bounds);
  const scale = fillRatio * Math.min(MAP_WIDTH / extent.width, height / extent.height);
  const mercator = geoMercator()
    .scale(scale)
    .translate([MAP_WIDTH / 2 - extent.center[0] * scale, height / 2 - extent.center[1] * scale]);
  const projectToPixel = (position: Position) => mercator(position) as Point;

  // A planar transform keeps legal lines as rhumb lines and is independent of ring winding order.
  const pathGenerator = geoPath(
    geoTransform({
      point(longitude, latitude) {
        this.stream.point(...projectToPixel([longitude, latitude]));
      },
    }),
  ).digits(2);

  return {
    width: MAP_WIDTH,
    height,
    projectToPixel,
    unproject: (point) => mercator.invert?.(point) as Position,
    contains(position) {
      const [x, y] = projectToPixel(position);
      return x >= 0 && x <= MAP_WIDTH && y >= 0 && y <= height;
    },
    getPathData: (geometry) => pathGenerator(geometry) ?? '',
    metresPerPoint: EARTH_RADIUS_METRES / Math.cosh(extent.center[1]) / scale,
  };
}

/** Geographic bounds of a canvas rectangle; by default, of the whole canvas. */
export function getBounds(
  viewport: Viewport,
  topLeft: Point = [0, 0],
  bottomRight: Point = [viewport.width, viewport.height],
): Bounds {
  const [west, north] = viewport.unproject(topLeft);
  const [east, south] = viewport.unproject(bottomRight);
  return { west, south, east, north };
}
