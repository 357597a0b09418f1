import { mergeServerVersions, queueMergePhotoTasks, type VersionSet } from '@saltchuck/domain';
import { uniq } from 'es-toolkit/array';
import { z } from 'zod';

import type { PullCursor, PulledPage } from '../backend/logbookRemote';
import { sendRequest, type SyncContext } from './syncContext';

/**
 * Firestore assigns `syncedAt` when a request starts, so a document can commit after one with a
 * later value. Each pull therefore starts this long before the last pulled document.
 */
const OVERLAP_SECONDS = 5;

const checkpointSchema = z.object({ syncedAtSeconds: z.int(), unreadableValueCount: z.int() });

interface PullSource<Version> {
  checkpointKey: string;
  pullPage: (cursor?: PullCursor) => Promise<PulledPage<Version>>;
  getTripId: (version: Version) => string;
  buildVersionSet: (versions: Version[]) => VersionSet;
}

function mergePage<Version>(
  { repository }: SyncContext,
  { getTripId, buildVersionSet }: PullSource<Version>,
  versions: Version[],
): Promise<void> {
  return repository.updateEntries(uniq(versions.map(getTripId)), (entry) => {
    const tripVersions = versions.filter((version) => getTripId(version) === entry.tripId);
    return queueMergePhotoTasks(entry, mergeServerVersions(entry, buildVersionSet(tripVersions)));
  });
}

async function pullCollection<Version>(
  context: SyncContext,
  source: PullSource<Version>,
): Promise<void> {
  const { repository, storage, signal } = context;
  const checkpoint = await storage.readValue(source.checkpointKey, checkpointSchema);
  // After a trip is set aside as unreadable, a pull from the beginning restores it.
  const unreadableValueCount = repository.listUnreadableTripIds().length;
  const checkpointSeconds =
    checkpoint?.unreadableValueCount === unreadableValueCount ? checkpoint.syncedAtSeconds : 0;
  let cursor: PullCursor | undefined =
    checkpointSeconds > 0
      ? { seconds: checkpointSeconds - OVERLAP_SECONDS, nanoseconds: 0 }
      : undefined;

  let page: PulledPage<Version>;
  do {
    page = await sendRequest(signal, () => source.pullPage(cursor));
    await mergePage(context, source, page.versions);
    cursor = page.cursor;
    if (cursor && cursor.seconds > checkpointSeconds) {
      const syncedAtSeconds = cursor.seconds;
      await storage.writeValue(source.checkpointKey, { syncedAtSeconds, unreadableValueCount });
    }
  } while (page.hasNextPage);
}

/** Merges every trip and catch that changed on the server since the last pull. */
export async function pullRecords(context: SyncContext): Promise<void> {
  const { remote, userId } = context;
  await pullCollection(context, {
    checkpointKey: 'pullCheckpoints/trips',
    pullPage: (cursor?: PullCursor) => remote.pullTrips(userId, cursor),
    getTripId: (trip) => trip.id,
    buildVersionSet: ([trip]) => ({ trip, catches: [] }),
  });
  await pullCollection(context, {
    checkpointKey: 'pullCheckpoints/catches',
    pullPage: (cursor?: PullCursor) => remote.pullCatches(userId, cursor),
    getTripId: (version) => version.tripId,
    buildVersionSet: (catches) => ({ catches }),
  });
}
