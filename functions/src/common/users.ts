import { userSchema, type User } from '@saltchuck/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import { deletionRequests, getUserReference } from './collections';
import { firestore } from './firebase';
import { createRefusal } from './refusals';

export function assertNoDeletionRequest(deletionRequest: DocumentSnapshot): void {
  if (deletionRequest.exists) {
    throw createRefusal('accountDeleted', `User ${deletionRequest.id} has a deletion request`);
  }
}

/** Runs a transaction that cannot commit after a deletion request, so no write outlives erasure. */
export function runUserTransaction<Result>(
  userId: string,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(async (transaction) => {
    assertNoDeletionRequest(await transaction.get(deletionRequests.doc(userId)));
    return callback(transaction);
  });
}

export async function readUser(transaction: Transaction, userId: string): Promise<User> {
  const snapshot = await transaction.get(getUserReference(userId));
  return userSchema.parse(snapshot.data());
}
