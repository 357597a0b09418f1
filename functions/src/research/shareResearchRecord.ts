import {
  getCatchLocation,
  researchRecordSchema,
  type Catch,
  type IsoInstant,
  type ResearchRecord,
  type Species,
  type TripDocument,
} from '@saltchuck/domain';
import { omitBy } from 'es-toolkit/object';
import { isEqual, isUndefined } from 'es-toolkit/predicate';

import { defineUserCallable } from '../common/callable';
import { getUserCollection } from '../common/collections';
import { computeKeyedHash } from '../common/keyedHash';
import { readCatch, readTrip, updateServerFields } from '../common/logbook';
import { hashKey } from '../common/parameters';
import { createRefusal } from '../common/refusals';
import { readUser, runUserTransaction } from '../common/users';
import { readPublishedSpecies } from '../content/contentStore';

function assertShareable({ id, speciesId, enhanced }: Catch, publishedSpecies: Species[]): void {
  if (!publishedSpecies.some((species) => species.id === speciesId && species.isEnhanced)) {
    throw createRefusal('speciesNotEnhanced', `Species ${speciesId} does not have isEnhanced`);
  }
  if (!enhanced) throw createRefusal('recordNotFound', `Catch ${id} has no enhanced data`);
}

/** Parsing drops every field that `researchRecordSchema` does not list. */
function buildResearchRecord(
  userId: string,
  trip: TripDocument,
  catchRecord: Catch,
  sharedAt: IsoInstant,
): ResearchRecord {
  return researchRecordSchema.parse({
    ...catchRecord,
    ...catchRecord.enhanced,
    ...omitBy(getCatchLocation(catchRecord, trip), isUndefined),
    participantId: computeKeyedHash('researchParticipant', userId),
    date: trip.date,
    sharedAt,
  });
}

export const shareResearchRecord = defineUserCallable(
  'shareResearchRecord',
  { secrets: [hashKey] },
  async ({ catchId }, { userId }) => {
    const publishedSpecies = await readPublishedSpecies();
    const recordReference = getUserCollection(userId, 'researchRecords').doc(catchId);
    const catchReference = getUserCollection(userId, 'catches').doc(catchId);

    return runUserTransaction(userId, async (transaction) => {
      const { enhancedOptIn } = await readUser(transaction, userId);
      if (!enhancedOptIn) throw createRefusal('optInRequired', 'enhancedOptIn is false');
      const catchRecord = await readCatch(transaction, userId, catchId);
      assertShareable(catchRecord, publishedSpecies);
      const trip = await readTrip(transaction, userId, catchRecord.tripId);
      const storedRecord = (await transaction.get(recordReference)).data();

      const updatedAtMs = Math.max(Date.parse(catchRecord.updatedAt), Date.parse(trip.updatedAt));
      const lastSharedAt = catchRecord.enhanced?.sharedAt;
      const isUpToDate =
        lastSharedAt !== undefined &&
        Date.parse(lastSharedAt) >= updatedAtMs &&
        isEqual(storedRecord, buildResearchRecord(userId, trip, catchRecord, lastSharedAt));
      if (isUpToDate) return { sharedAt: lastSharedAt };

      // A phone whose clock is ahead would otherwise see its catch as edited since it was shared.
      const sharedAt = new Date(Math.max(Date.now(), updatedAtMs)).toISOString();
      transaction.set(recordReference, buildResearchRecord(userId, trip, catchRecord, sharedAt));
      updateServerFields(transaction, catchReference, { 'enhanced.sharedAt': sharedAt });
      return { sharedAt };
    });
  },
);
