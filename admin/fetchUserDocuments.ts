import { COLLECTIONS } from '@saltchuck/domain';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { getUserId } from './userPaths';

const PAGE_SIZE = 200;

/** Returns the documents in `collectionName` of every user who has no deletion request. */
export async function fetchUserDocuments(
  firestore: Firestore,
  collectionName: string,
): Promise<QueryDocumentSnapshot[]> {
  const query = firestore.collectionGroup(collectionName).limit(PAGE_SIZE);
  const documents: QueryDocumentSnapshot[] = [];
  let page = await query.get();
  while (!page.empty) {
    documents.push(...page.docs);
    page = await query.startAfter(page.docs.at(-1)).get();
  }

  const deletionRequests = await firestore.collection(COLLECTIONS.deletionRequests).select().get();
  const deletedUserIds = new Set(deletionRequests.docs.map(({ id }) => id));
  return documents.filter(({ ref }) => !deletedUserIds.has(getUserId(ref.path)));
}
