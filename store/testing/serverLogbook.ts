import type { Catch, CatchVersion, IsoInstant, TripVersion } from '@saltchuck/domain';
import { buildCatch, buildTrip } from '@saltchuck/domain/testing';

import { launchLogbook } from '@/tests/support/launchLogbook';
import { logbookServer } from '@/tests/support/logbookServer';
import { seedLogbook } from '@/tests/support/seedLogbook';

const USER_ID = 'user-1';

export const { id: CATCH_ID, tripId: TRIP_ID } = buildCatch();
export const EARLIER = '2026-08-15T17:00:00.000Z';
export const NOW = '2026-08-15T18:00:00.000Z';
export const LATER = '2026-08-15T19:00:00.000Z';

/** Launches offline with one synced trip that holds one Chinook. */
export async function launchSeededLogbook() {
  await seedLogbook([buildTrip()], [buildCatch({ speciesId: 'chinook', count: 1 })]);
  return launchLogbook({ network: 'offline', now: NOW });
}

export function readServerCatches() {
  return logbookServer.remote.readLogbook(USER_ID).catches;
}

export function writeToServer(logbook: { trips?: TripVersion[]; catches?: CatchVersion[] }) {
  logbookServer.remote.writeLogbook(USER_ID, logbook);
}

export function deleteTripOnServer(deletedAt: IsoInstant) {
  writeToServer({
    trips: [{ id: TRIP_ID, userId: USER_ID, updatedAt: deletedAt, deletedAt }],
    catches: [{ id: CATCH_ID, tripId: TRIP_ID, updatedAt: deletedAt, deletedAt }],
  });
}

export function listSpeciesIds(catches: Catch[]) {
  return catches.map(({ speciesId }) => speciesId).sort();
}
