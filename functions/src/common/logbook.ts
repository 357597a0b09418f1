import { catchSchema, tripDocumentSchema, type Catch, type TripDocument } from '@saltchuck/domain';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import { getUserCollection } from './collections';
import { createRefusal } from './refusals';

function isTombstone(snapshot: DocumentSnapshot): boolean {
  return snapshot.get('deletedAt') !== undefined;
}

async function readRecord(
  transaction: Transaction,
  reference: DocumentReference,
): Promise<unknown> {
  const snapshot = await transaction.get(reference);
  if (!snapshot.exists || isTombstone(snapshot)) {
    throw createRefusal('recordNotFound', `${reference.path} does not exist or is deleted`);
  }
  return snapshot.data();
}

export async function readTrip(
  transaction: Transaction,
  userId: string,
  tripId: string,
): Promise<TripDocument> {
  const reference = getUserCollection(userId, 'trips').doc(tripId);
  return tripDocumentSchema.parse(await readRecord(transaction, reference));
}

export async function readCatch(
  transaction: Transaction,
  userId: string,
  catchId: string,
): Promise<Catch> {
  const reference = getUserCollection(userId, 'catches').doc(catchId);
  return catchSchema.parse(await readRecord(transaction, reference));
}

export async function readTripCatches(
  transaction: Transaction,
  userId: string,
  tripId: string,
): Promise<Catch[]> {
  const query = getUserCollection(userId, 'catches').where('tripId', '==', tripId);
  const { docs } = await transaction.get(query);
  return docs
    .filter((snapshot) => !isTombstone(snapshot))
    .map((snapshot) => catchSchema.parse(snapshot.data()));
}

/** Advances `syncedAt` so that phones pull the change, and keeps `updatedAt` to avoid a conflict. */
export function updateServerFields(
  transaction: Transaction,
  reference: DocumentReference,
  fields: Record<string, string>,
): void {
  transaction.update(reference, { ...fields, syncedAt: FieldValue.serverTimestamp() });
}
