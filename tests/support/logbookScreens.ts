import { isLive } from '@saltchuck/domain';
import { buildCatch, buildLicence, buildTrip, buildUser } from '@saltchuck/domain/testing';

import type { PositionResult } from '@/services/device/position';

import type { PhoneOptions } from './launchStores';
import { logbookServer } from './logbookServer';
import { renderApp } from './renderApp';

export const TRIP_URL = `/trip/${buildTrip().id}`;
export const CATCH_URL = `/catch/${buildCatch().id}`;

export function buildPosition(lat: number, lon: number): PositionResult {
  return { status: 'located', fix: { lat, lon, accuracyM: 10 } };
}

export function launchApp(url: string, options: PhoneOptions = {}) {
  return renderApp(url, { user: buildUser(), licences: [buildLicence()], ...options });
}

export function readServerLogbook() {
  const { trips, catches } = logbookServer.remote.readLogbook('user-1');
  return { trips: trips.filter(isLive), catches: catches.filter(isLive) };
}
