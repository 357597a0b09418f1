import type { Catch, Trip } from '..';
import { DEFAULT_INSTANT } from './defaultInstant';

export function buildUuid(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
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
    updatedAt: DEFAULT_INSTANT,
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
    time: DEFAULT_INSTANT,
    notes: '',
    updatedAt: DEFAULT_INSTANT,
    ...overrides,
  };
}
