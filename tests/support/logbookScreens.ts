import { isLive, type Catch, type Content, type Trip } from '@saltchuck/domain';
import {
  buildCatch,
  buildContent,
  buildLicence,
  buildTrip,
  buildUser,
  buildUuid,
} from '@saltchuck/domain/testing';

import type { PositionResult } from '@/services/device/position';
import { SYNC_DELAY_MS } from '@/store/logbookStore';

import type { PhoneOptions } from './launchStores';
import { logbookServer } from './logbookServer';
import { pickChoice } from './pickChoice';
import { advanceTime, renderApp } from './renderApp';
import { seedLogbook } from './seedLogbook';

export const TRIP_URL = `/trip/${buildTrip().id}`;
export const CATCH_URL = `/catch/${buildCatch().id}`;

export function buildPosition(lat: number, lon: number): PositionResult {
  return { status: 'located', fix: { lat, lon, accuracyM: 10 } };
}

export function launchApp(url: string, options: PhoneOptions = {}) {
  return renderApp(url, { user: buildUser(), licences: [buildLicence()], ...options });
}

interface EditorOptions extends Pick<PhoneOptions, 'position' | 'user' | 'licences'> {
  rules?: Partial<Content>;
  trip?: Partial<Trip>;
  catches?: Partial<Catch>[];
}

/** Opens a new catch of `speciesId` on a trip under way in Area 17. */
export async function openCatchEditor(
  speciesId: string,
  { rules, trip, catches = [], ...options }: EditorOptions = {},
) {
  await seedLogbook(
    [buildTrip(trip)],
    catches.map((overrides, index) => buildCatch({ id: buildUuid(2000 + index), ...overrides })),
  );
  await launchApp('/catch/new', { content: buildContent(rules), ...options });
  await pickChoice('All species', speciesId);
}

/** Advances the fake clock past the delay between a save and its sync. */
export function waitForSync() {
  return advanceTime(SYNC_DELAY_MS);
}

export async function readServerLogbook() {
  await waitForSync();
  const { trips, catches } = logbookServer.remote.readLogbook('user-1');
  return { trips: trips.filter(isLive), catches: catches.filter(isLive) };
}
