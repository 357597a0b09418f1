import {
  findLiveTrip,
  hasConflicts,
  isPushNeeded,
  LogbookError,
  markSubmitFailed,
  markTripSubmitted,
} from '@saltchuck/domain';
import { limitAsync } from 'es-toolkit/promise';

import { createPhotoQueue, type PhotoStatusListener } from './photoQueue';
import { pullRecords } from './pullRecords';
import { pushRecords, pushTrip } from './pushRecords';
import { createRetryingTask } from './retryingTask';
import { shareResearchRecords } from './shareResearchRecords';
import type { SyncContext } from './syncContext';

/** After `failed`, the sync is retried with backoff. */
export type SyncStatus = 'idle' | 'syncing' | 'failed';

interface SyncListeners {
  onStatusChange: (status: SyncStatus) => void;
  onPhotoStatusChange: PhotoStatusListener;
}

interface SyncEngine {
  /** Syncs records, research data and photos. Never rejects. */
  syncLogbook: () => Promise<void>;
  /** Rejects unless the server then holds the trip and all of its catches, without a conflict. */
  syncTrip: (tripId: string) => Promise<void>;
  submitGuideLog: (tripId: string) => Promise<void>;
}

export function createSyncEngine(
  context: SyncContext,
  { onStatusChange, onPhotoStatusChange }: SyncListeners,
): SyncEngine {
  const { repository, callFunction, signal } = context;
  const photoQueue = createPhotoQueue(context, onPhotoStatusChange);

  // One at a time, so that an older server version is never merged after a newer one.
  const exchangeRecords = limitAsync(async (push: () => Promise<void>) => {
    await pullRecords(context);
    await push();
  }, 1);

  // A separate task, so that a slow upload never delays a catch.
  const runPhotoUploads = createRetryingTask(photoQueue.uploadPhotos, signal);
  let latestPhotoUploads = Promise.resolve();

  async function syncRecords(): Promise<void> {
    // Photo files are deleted twice: for the user's edits, offline too, and for what was pulled.
    await Promise.all([
      photoQueue.deleteLocalPhotos(),
      exchangeRecords(() => pushRecords(context)),
    ]);
    latestPhotoUploads = runPhotoUploads();
    await Promise.all([
      photoQueue.deleteLocalPhotos(),
      photoQueue.deleteRemotePhotos(),
      shareResearchRecords(context),
    ]);
    if (repository.listEntries().some(isPushNeeded))
      throw new Error('Some records are not on the server');
  }

  const runRecordSync = createRetryingTask(async () => {
    onStatusChange('syncing');
    try {
      await syncRecords();
      onStatusChange('idle');
    } catch (error) {
      onStatusChange('failed');
      throw error;
    }
  }, signal);

  async function syncTrip(tripId: string): Promise<void> {
    await exchangeRecords(() => pushTrip(context, tripId));
    const entry = repository.getEntry(tripId);
    if (!findLiveTrip(entry)) throw new LogbookError(tripId, 'tripNotFound');
    if (hasConflicts(entry)) throw new LogbookError(tripId, 'tripHasConflict');
    if (isPushNeeded(entry))
      throw new Error(`Trip ${tripId} has records that are not on the server`);
  }

  return {
    async syncLogbook() {
      await runRecordSync();
      await latestPhotoUploads;
    },
    syncTrip,
    async submitGuideLog(tripId) {
      try {
        await syncTrip(tripId);
        const { submittedAt } = await callFunction('submitGuideLog', { tripId });
        await repository.updateEntry(tripId, (entry) => markTripSubmitted(entry, submittedAt));
      } catch (error) {
        await repository.updateEntry(tripId, markSubmitFailed);
        throw error;
      }
    },
  };
}
