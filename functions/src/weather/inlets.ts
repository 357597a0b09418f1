import type { Bounds, Position } from '@saltchuck/domain';

/** Inlets whose head is nearer to a marine area across Vancouver Island than to their own. */
const INLETS: Record<string, { bounds: Bounds; mouth: Position }> = {
  alberniInlet: {
    bounds: { west: -125.1, south: 48.9, east: -124.7, north: 49.3 },
    mouth: { lat: 48.8, lon: -125.3 },
  },
  quatsinoSound: {
    bounds: { west: -128.05, south: 50.3, east: -127.35, north: 50.66 },
    mouth: { lat: 50.4, lon: -128.05 },
  },
};

export function findInletMouth({ lat, lon }: Position): Position | undefined {
  return Object.values(INLETS).find(
    ({ bounds }) =>
      bounds.west <= lon && lon <= bounds.east && bounds.south <= lat && lat <= bounds.north,
  )?.mouth;
}
