import type { Bounds } from '@saltchuck/domain';

export interface MarineArea {
  siteCode: string;
  name: string;
  /** A rough rectangle in place of the real polygon. */
  bounds: Bounds;
  /** The names of the parts that have their own forecast, from north to south. */
  partNames?: string[];
}

function defineArea(
  siteCode: string,
  name: string,
  [west, south, east, north]: [number, number, number, number],
  partNames?: string[],
): MarineArea {
  return { siteCode, name, bounds: { west, south, east, north }, partNames };
}

const GEORGIA_PART_NAMES = [
  'Strait of Georgia - north of Nanaimo',
  'Strait of Georgia - south of Nanaimo',
];

export const MARINE_AREAS = [
  defineArea('m0000009', 'Juan de Fuca Strait', [-124.75, 48.2, -123.3, 48.55]),
  defineArea('m0000064', 'Haro Strait', [-123.45, 48.4, -123.05, 48.75]),
  defineArea('m0000102', 'Howe Sound', [-123.5, 49.35, -123.15, 49.7]),
  defineArea('m0000028', 'Strait of Georgia', [-125, 48.85, -123, 50.1], GEORGIA_PART_NAMES),
  defineArea('m0000010', 'Johnstone Strait', [-126.8, 50.25, -125.3, 50.6]),
  defineArea('m0000112', 'Queen Charlotte Strait', [-127.8, 50.6, -126.5, 51]),
  defineArea('m0000065', 'West Coast Vancouver Island South', [-128, 48.3, -125, 49.6]),
  defineArea('m0000043', 'West Coast Vancouver Island North', [-130, 49.6, -127.2, 50.55]),
  defineArea('m0000140', 'Central Coast', [-128.8, 51, -127.6, 52.3]),
  defineArea('m0000063', 'Queen Charlotte Sound', [-131.5, 50.7, -128.8, 52]),
  defineArea('m0000152', 'Douglas Channel', [-129.4, 53.1, -128.6, 54]),
  defineArea('m0000106', 'Hecate Strait', [-131.9, 52, -129.6, 54.15]),
  defineArea('m0000124', 'Dixon Entrance East', [-131.7, 54.15, -130.3, 54.8]),
  defineArea('m0000098', 'Dixon Entrance West', [-134.5, 54.05, -131.7, 54.7]),
  defineArea('m0000079', 'West Coast Haida Gwaii', [-134.5, 51.8, -132.3, 54.05]),
];
