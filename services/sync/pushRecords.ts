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

/** A transaction that reads another phone's change writes nothing, so a push can need several. */
const MAX_TRANSACTION_COUNT = 3;

/** The records of one trip that are written atomically. */
interface PushBatch {
  tripId: string;
  includesTrip: boolean;
  catchIds: string[];
}

async function runTransaction(
  { userId, repository, remote, signal }: SyncContext,
  { tripId, includesTrip, catchIds }: PushBatch,
): Promise<void> {
  const sentEntry = repository.getEntry(tripId);
  const { readVersions, writtenVersions } = await sendRequest(signal, () =>
    remote.runTripTransaction(userId, {
      tripId,
      catchIds,
      selectWrites(serverVersions) {
        assertNotAborted(signal);
        const writes = selectWrites(sentEntry, catchIds, serverVersions);
        return includesTrip ? writes : { catches: writes.catches };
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

async function pushBatch(context: SyncContext, batch: PushBatch): Promise<'accepted' | 'refused'> {
  try {
    for (let count = 0; count < MAX_TRANSACTION_COUNT; count += 1) {
      const entry = context.repository.getEntry(batch.tripId);
      const includesTrip = batch.includesTrip && entry.trip?.isPending === true;
      const catchIds = intersection(listCatchIdsToPush(entry), batch.catchIds);
      if (!includesTrip && catchIds.length === 0) break;
      await runTransaction(context, { ...batch, includesTrip, catchIds });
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
  if ((await pushBatch(context, { tripId, includesTrip: true, catchIds })) === 'accepted') return;

  // A refusal does not name its record, so each is sent separately.
  await pushBatch(context, { tripId, includesTrip: true, catchIds: [] });
  for (const catchId of catchIds)
    await pushBatch(context, { tripId, includesTrip: false, catchIds: [catchId] });
}

export async function pushRecords(context: SyncContext): Promise<void> {
  for (const { tripId } of context.repository.listEntries().filter(isPushNeeded)) {
    await pushTrip(context, tripId);
  }
}
