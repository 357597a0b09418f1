import { listCatchesToShare, markCatchShared, type Catch } from '@saltchuck/domain';

import { getFailureReason } from '../backend/backendError';
import { assertNotAborted, type SyncContext } from './syncContext';

async function shareCatch(
  { repository, callFunction, signal }: SyncContext,
  version: Catch,
): Promise<void> {
  assertNotAborted(signal);
  const { sharedAt } = await callFunction('shareResearchRecord', { catchId: version.id });
  await repository.updateEntry(version.tripId, (entry) =>
    markCatchShared(entry, version, sharedAt),
  );
}

/** Shares new enhanced data. Rejects only for a failure that a retry can correct. */
export async function shareResearchRecords(context: SyncContext): Promise<void> {
  for (const version of context.repository.listEntries().flatMap(listCatchesToShare)) {
    if (!context.isSharingAllowed()) return;
    try {
      await shareCatch(context, version);
    } catch (error) {
      const reason = getFailureReason(error);
      if (reason === 'optInRequired') return;
      if (reason !== 'speciesNotEnhanced' && reason !== 'recordNotFound') throw error;
    }
  }
}
