import { USER_COLLECTIONS } from '@saltchuck/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { firestore } from '../common/firebase';
import { processInPages } from '../common/paging';

/** A catch has no `enhanced` field once it is deleted or its species is not enhanced. */
async function deleteRecordIfOrphaned(record: QueryDocumentSnapshot): Promise<void> {
  const catches = record.ref.parent.parent?.collection(USER_COLLECTIONS.catches);
  const catchSnapshot = await catches?.doc(record.id).get();
  if (catchSnapshot?.get('enhanced') !== undefined) return;
  // The precondition keeps a record that was shared again after the query.
  await record.ref.delete({ lastUpdateTime: record.updateTime });
}

export const deleteOrphanedResearchRecords = onSchedule(
  { schedule: 'every day 11:00', timeoutSeconds: 540 },
  () =>
    processInPages(
      firestore.collectionGroup(USER_COLLECTIONS.researchRecords),
      deleteRecordIfOrphaned,
    ),
);
