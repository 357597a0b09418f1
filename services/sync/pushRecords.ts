import {
  isPushNeeded,
  listCatchIdsToPush,
  mergePushResult,
  queueMergePhotoTasks,
  selectWrites,
} from '@saltchuck/domain';
import { intersection, unionBy } from 'es-toolkit/array';

import { RecordRefusedError } from '../backend/logbookRemote';
import { assertNotAborted, sendRequest, type SyncContext } from './syncContext';

/** A transaction that reads a change from another phone writes nothing, so it takes a second. */
const MAX_TRANSACTION_COUNT = 3;

async function runTransaction(
  { userId, repository, remote, signal }: SyncContext,
  tripId: string,
  catchIds: string[],
): Promise<void> {
  const sentEntry = repository.getEntry(tripId);
  const { readVersions, writtenVersions } = await sendRequest(signal, () =>
    remote.runTripTransaction(userId, {
      tripId,
      catchIds,
      selectWrites(serverVersions) {
        assertNotAborted(signal);
        return selectWrites(sentEntry, catchIds, serverVersions);
      },
    }),
  );
  const serverVersions = {
    trip: writtenVersions.trip ?? readVersions.trip,
    catches: unionBy(writtenVersions.catches, readVersions.catches, (version) => version.id),
  };
  await repository.updateEntry(tripId, (entry) =>
    queueMergePhotoTasks(entry, mergePushResult(entry, catchIds, serverVersions)),
  );
}

/** Pushes the trip and `catchIds` atomically. */
async function pushBatch(
  context: SyncContext,
  tripId: string,
  catchIds: string[],
): Promise<'accepted' | 'refused'> {
  try {
    for (let count = 0; count < MAX_TRANSACTION_COUNT; count += 1) {
      const entry = context.repository.getEntry(tripId);
      const remainingCatchIds = intersection(listCatchIdsToPush(entry), catchIds);
      if (!entry.trip?.isPending && remainingCatchIds.length === 0) break;
      await runTransaction(context, tripId, remainingCatchIds);
    }
    return 'accepted';
  } catch (error) {
    if (error instanceof RecordRefusedError) return 'refused';
    throw error;
  }
}

/** Pushes a trip's changes. A refused record stays pending; any other failure rejects. */
export async function pushTrip(context: SyncContext, tripId: string): Promise<void> {
  const catchIds = listCatchIdsToPush(context.repository.getEntry(tripId));
  if ((await pushBatch(context, tripId, catchIds)) === 'accepted') return;

  // A refusal does not name its record, so each is sent separately.
  if ((await pushBatch(context, tripId, [])) === 'refused') return;
  for (const catchId of catchIds) await pushBatch(context, tripId, [catchId]);
}

export async function pushRecords(context: SyncContext): Promise<void> {
  for (const { tripId } of context.repository.listEntries().filter(isPushNeeded)) {
    await pushTrip(context, tripId);
  }
}
