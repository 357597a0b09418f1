import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { deletionRequests, getUserReference } from '../common/collections';
import { firestore } from '../common/firebase';
import { processInPages } from '../common/paging';
import { hashKey } from '../common/parameters';
import { resetRateLimit } from '../common/rateLimit';
import { deleteCertificateBindings } from '../guide/certificateBindings';
import { deleteSignInCode } from '../signIn/signInCodes';
import { deleteAuthUser, findAuthUser } from './authUsers';

async function deleteSignInDocuments(email: string): Promise<void> {
  const belongsToNewAccount = (await findAuthUser(email)) !== undefined;
  if (belongsToNewAccount) return;
  await deleteSignInCode(email);
  await resetRateLimit('signInByEmail', email);
}

/** Every step is idempotent and the status changes last, so the next run resumes after a failure. */
async function eraseAccount(deletionRequest: QueryDocumentSnapshot): Promise<void> {
  const userId = deletionRequest.id;
  await deleteAuthUser(userId);

  // The user document holds the last copy of the address, so it must outlive this step.
  const userSnapshot = await getUserReference(userId).get();
  if (userSnapshot.exists) await deleteSignInDocuments(userSnapshot.get('email'));

  await resetRateLimit('lookupByUser', userId);
  await firestore.runTransaction((transaction) => deleteCertificateBindings(transaction, userId));
  await firestore.recursiveDelete(userSnapshot.ref);
  await deletionRequest.ref.update({ status: 'completed', erasedAt: new Date().toISOString() });
}

export const eraseDeletedAccounts = onSchedule(
  { schedule: 'every day 09:00', timeoutSeconds: 540, secrets: [hashKey] },
  () => processInPages(deletionRequests.where('status', '==', 'pending'), eraseAccount),
);
