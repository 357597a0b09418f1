import CheapRuler from 'cheap-ruler';

import type { Bounds, Position } from '../common';

/** Fractions of a map's width and height from its top left corner; 0 to 1 within its bounds. */
export interface MapPoint {
  x: number;
  y: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
}

function getProjectedHeight({ north, south }: Bounds): number {
  return projectLatitude(north) - projectLatitude(south);
}

/** Projects `position` onto a Web Mercator map that covers exactly `bounds`. */
export function projectPosition(bounds: Bounds, { lat, lon }: Position): MapPoint {
  return {
    x: (lon - bounds.west) / (bounds.east - bounds.west),
    y: (projectLatitude(bounds.north) - projectLatitude(lat)) / getProjectedHeight(bounds),
  };
}

export function isWithinBounds(
  { west, south, east, north }: Bounds,
  { lat, lon }: Position,
): boolean {
  return west <= lon && lon <= east && south <= lat && lat <= north;
}

/** The inverse of `projectPosition`. */
export function unprojectPoint(bounds: Bounds, { x, y }: MapPoint): Position {
  const projectedLatitude = projectLatitude(bounds.north) - y * getProjectedHeight(bounds);
  return {
    lat: Math.atan(Math.sinh(projectedLatitude)) / RADIANS_PER_DEGREE,
    lon: bounds.west + x * (bounds.east - bounds.west),
  };
}

/** Returns the width of a Web Mercator map of `bounds` divided by its height. */
export function getMapAspectRatio(bounds: Bounds): number {
  return ((bounds.east - bounds.west) * RADIANS_PER_DEGREE) / getProjectedHeight(bounds);
}

/** Returns the ground distance across a map of `bounds`, at its middle latitude. */
export function getMapWidthKm(bounds: Bounds): number {
  const { lat } = unprojectPoint(bounds, { x: 0.5, y: 0.5 });
  return new CheapRuler(lat).distance([bounds.west, lat], [bounds.east, lat]);
}
