import type {
  AggregateLimit,
  Area,
  Bounds,
  Catch,
  Closure,
  Content,
  Licence,
  PolygonGeometry,
  Regulation,
  Species,
  SurveyAssignment,
  Trip,
  User,
  Weather,
} from '..';
import { HOUR_MS } from '../common';

const INSTANT = '2026-08-15T16:00:00.000Z';

export function buildUuid(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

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

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'morgan@example.com',
    role: 'angler',
    enhancedOptIn: false,
    createdAt: INSTANT,
    ...overrides,
  };
}

export function buildLicence(overrides: Partial<Licence> = {}): Licence {
  return {
    id: 'licence-1',
    userId: 'user-1',
    number: '2648109357',
    holderName: 'Morgan Reid',
    validFrom: '2026-04-01',
    validTo: '2027-03-31',
    stampSeason: '2026-27',
    stampPurchased: true,
    verificationCode: 'VERIFY-2648109357',
    fetchedAt: INSTANT,
    ...overrides,
  };
}

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: buildUuid(1),
    userId: 'user-1',
    date: '2026-08-15',
    areaId: '17',
    startTime: `${overrides.date ?? '2026-08-15'}T13:00:00.000Z`,
    anglers: 1,
    guided: false,
    clientLicenceNumbers: [],
    guideStatus: 'draft',
    syncState: 'local',
    updatedAt: INSTANT,
    ...overrides,
  };
}

export function buildCatch(overrides: Partial<Catch> = {}): Catch {
  return {
    id: buildUuid(1001),
    tripId: buildUuid(1),
    speciesId: 'chinook',
    disposition: 'kept',
    count: 1,
    time: INSTANT,
    notes: '',
    updatedAt: INSTANT,
    ...overrides,
  };
}

export function buildSurveyAssignment(overrides: Partial<SurveyAssignment> = {}): SurveyAssignment {
  return {
    id: 'assignment-1',
    userId: 'user-1',
    periodStart: '2026-07-01',
    periodEnd: '2026-07-31',
    openAt: '2026-08-01T07:00:00.000Z',
    closeAt: '2026-08-20T06:59:59.999Z',
    state: 'upcoming',
    ...overrides,
  };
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
    updatedAt: INSTANT,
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
    updatedAt: INSTANT,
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

/** Builds a complete response with 48 equal hours, from the hour of `fetchedAt`. */
export function buildWeather(overrides: Partial<Weather> = {}): Weather {
  const { fetchedAt = INSTANT } = overrides;
  const startMs = new Date(fetchedAt).setUTCMinutes(0, 0, 0);
  const conditions = { windKn: 14, gustKn: 19, windDirectionDegrees: 315, waveHeightM: 0.6 };
  return {
    lat: 49.22,
    lon: -123.9,
    fetchedAt,
    hourly: Array.from({ length: 48 }, (_, index) => ({
      ...conditions,
      precipitationMm: 0,
      time: new Date(startMs + index * HOUR_MS).toISOString(),
    })),
    marineForecast: {
      areaName: 'Strait of Georgia',
      issuedAt: '2026-08-15T11:00:00.000Z',
      locations: [{ name: 'Strait of Georgia', text: 'Wind northwest 15 knots.' }],
    },
    warnings: [],
    synopsis: 'A ridge lies offshore.',
    synopsisIssued: '2026-08-15T11:00:00.000Z',
    ...overrides,
  };
}
