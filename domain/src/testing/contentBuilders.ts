import type {
  AggregateLimit,
  Area,
  Bounds,
  Closure,
  Content,
  PolygonGeometry,
  Regulation,
  Species,
} from '..';
import { DEFAULT_INSTANT } from './defaultInstant';

export function buildImageUrl(name: string): string {
  return `${name}.0123456789abcdef.webp`;
}

export function buildRectangle({ west, south, east, north }: Bounds): PolygonGeometry {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

export function buildSpecies(overrides: Partial<Species> = {}): Species {
  const { id = 'lingcod', shortName = 'Lingcod' } = overrides;
  return {
    id,
    commonName: shortName,
    shortName,
    scientificName: '',
    group: 'groundfish',
    aliases: [],
    photoUrl: buildImageUrl(`species-${id}`),
    idNotes: '',
    keyMarks: [],
    measurementNotes: '',
    similarSpeciesIds: [],
    comparisons: {},
    isEnhanced: false,
    isBivalve: false,
    requiresLicenceRecord: false,
    ...overrides,
  };
}

/** Builds a rectangular area whose western half is subarea 1 and eastern half subarea 2. */
export function buildArea(overrides: Partial<Area> = {}): Area {
  const { id = '17', mapBounds = { west: -124, south: 49, east: -123.5, north: 49.5 } } = overrides;
  const middleLon = (mapBounds.west + mapBounds.east) / 2;
  return {
    id,
    name: 'Nanaimo',
    region: 'South Island and Gulf Islands',
    aliases: [],
    polygon: buildRectangle(mapBounds),
    subareas: [
      { id: `${id}-1`, polygon: buildRectangle({ ...mapBounds, east: middleLon }) },
      { id: `${id}-2`, polygon: buildRectangle({ ...mapBounds, west: middleLon }) },
    ],
    mapImageUrl: buildImageUrl(`map-${id}`),
    mapThumbnailUrl: buildImageUrl(`map-${id}-thumbnail`),
    mapByteCount: 200_000,
    mapBounds,
    updatedAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export function buildRegulation(overrides: Partial<Regulation> = {}): Regulation {
  return {
    id: 'regulation-1',
    areaId: '17',
    speciesId: 'chinook',
    status: 'open',
    dailyLimit: 2,
    possessionLimit: 4,
    limitUnit: 'count',
    notes: '',
    ...overrides,
  };
}

export function buildAggregateLimit(overrides: Partial<AggregateLimit> = {}): AggregateLimit {
  return {
    label: 'All salmon',
    speciesIds: ['chinook', 'coho', 'pink'],
    areaIds: ['17', '18'],
    subareaIds: [],
    period: 'day',
    maxCount: 4,
    ...overrides,
  };
}

export function buildClosure(overrides: Partial<Closure> = {}): Closure {
  return {
    id: 'closure-1',
    areaId: '17',
    name: 'Five Finger Island',
    type: 'closure',
    category: 'other',
    speciesIds: ['coho'],
    start: '2026-06-01',
    description: '',
    ...overrides,
  };
}

/** Builds Areas 17 and 18 (directly south of 17) and eight species, with no rules or closures. */
export function buildContent(overrides: Partial<Content> = {}): Content {
  const salmon = { group: 'salmon', isEnhanced: true } as const;
  return {
    updatedAt: DEFAULT_INSTANT,
    source: { name: 'Test source' },
    areas: [
      buildArea(),
      buildArea({
        id: '18',
        name: 'Saltspring',
        mapBounds: { west: -124, south: 48.5, east: -123.5, north: 49 },
      }),
    ],
    places: [{ name: 'Nanaimo', lat: 49.2, lon: -123.9 }],
    species: [
      buildSpecies({ ...salmon, id: 'chinook', shortName: 'Chinook', requiresLicenceRecord: true }),
      buildSpecies({ ...salmon, id: 'coho', shortName: 'Coho' }),
      buildSpecies({ id: 'pink', shortName: 'Pink', group: 'salmon' }),
      buildSpecies({ id: 'halibut', shortName: 'Halibut', requiresLicenceRecord: true }),
      buildSpecies({ id: 'lingcod', shortName: 'Lingcod', requiresLicenceRecord: true }),
      buildSpecies({ id: 'copper-rockfish', shortName: 'Copper rockfish' }),
      buildSpecies({ id: 'dungeness-crab', shortName: 'Dungeness crab', group: 'shellfish' }),
      buildSpecies({
        id: 'manila-clam',
        shortName: 'Manila clam',
        group: 'shellfish',
        isBivalve: true,
      }),
    ],
    stamps: [{ season: '2026-27', imageUrl: buildImageUrl('stamp-2026-27') }],
    regulations: [],
    aggregateLimits: [],
    closures: [],
    ...overrides,
  };
}
