import { COLLECTIONS, USER_COLLECTIONS } from '@saltchuck/domain';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';

import { firestore } from './firebase';

export const deletionRequests = firestore.collection(COLLECTIONS.deletionRequests);
/** By certificate number: `{ userId }`. */
export const certificateBindings = firestore.collection('certificateBindings');
export const rateLimits = firestore.collection('rateLimits');
export const signInCodes = firestore.collection('signInCodes');
export const weatherCache = firestore.collection('weatherCache');

export function getUserReference(userId: string): DocumentReference {
  return firestore.collection(COLLECTIONS.users).doc(userId);
}

export function getUserCollection(
  userId: string,
  name: keyof typeof USER_COLLECTIONS,
): CollectionReference {
  return getUserReference(userId).collection(USER_COLLECTIONS[name]);
}
