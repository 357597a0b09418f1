import {
  catchVersionSchema,
  COLLECTIONS,
  tripVersionSchema,
  USER_COLLECTIONS,
  type RecordVersion,
} from '@saltchuck/domain';
import { compact } from 'es-toolkit/array';
import {
  collection,
  doc,
  documentId,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  type CollectionReference,
  type Firestore,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import {
  RecordRefusedError,
  type LogbookRemote,
  type PullCursor,
  type PulledPage,
  type TransactionResult,
  type TripTransaction,
} from './logbookRemote';

/** Small enough to download within the request timeout on a weak signal. */
const PAGE_SIZE = 200;

const refusalErrorSchema = z.object({ code: z.enum(['permission-denied', 'invalid-argument']) });

interface LogbookCollections {
  trips: CollectionReference;
  catches: CollectionReference;
}

function getCursor(snapshot: QueryDocumentSnapshot): PullCursor {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('syncedAt');
  return { seconds, nanoseconds, documentId: snapshot.id };
}

function listCursorValues(cursor: PullCursor): unknown[] {
  return compact([new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.documentId]);
}

async function pullPage<Version extends RecordVersion>(
  reference: CollectionReference,
  schema: z.ZodType<Version>,
  cursor: PullCursor | undefined,
): Promise<PulledPage<Version>> {
  const { docs } = await getDocs(
    query(
      reference,
      // A range filter matches one type, so a malformed `syncedAt` never becomes the cursor.
      where('syncedAt', '>=', new Timestamp(0, 0)),
      orderBy('syncedAt'),
      orderBy(documentId()),
      ...(cursor ? [startAfter(...listCursorValues(cursor))] : []),
      limit(PAGE_SIZE),
    ),
  );
  const lastSnapshot = docs.at(-1);
  return {
    versions: docs.flatMap((snapshot) => {
      const version = schema.safeParse(snapshot.data()).data;
      return version?.id === snapshot.id ? [version] : [];
    }),
    cursor: lastSnapshot && getCursor(lastSnapshot),
    hasNextPage: docs.length === PAGE_SIZE,
  };
}

async function executeTransaction(
  transaction: Transaction,
  { trips, catches }: LogbookCollections,
  { tripId, catchIds, selectWrites }: TripTransaction,
): Promise<TransactionResult> {
  async function readDocument(reference: CollectionReference, id: string): Promise<unknown> {
    return (await transaction.get(doc(reference, id))).data();
  }

  function writeDocument(reference: CollectionReference, version: RecordVersion): void {
    transaction.set(doc(reference, version.id), { ...version, syncedAt: serverTimestamp() });
  }

  const [tripDocument, ...catchDocuments] = await Promise.all([
    readDocument(trips, tripId),
    ...catchIds.map((catchId) => readDocument(catches, catchId)),
  ]);
  const readVersions = {
    trip: tripVersionSchema.optional().parse(tripDocument),
    catches: catchVersionSchema.array().parse(catchDocuments.filter(Boolean)),
  };
  const writtenVersions = selectWrites(readVersions);
  if (writtenVersions.trip) writeDocument(trips, writtenVersions.trip);
  for (const version of writtenVersions.catches) writeDocument(catches, version);
  return { readVersions, writtenVersions };
}

export function createFirestoreLogbookRemote(getFirestore: () => Firestore): LogbookRemote {
  const getCollections = (userId: string): LogbookCollections => ({
    trips: collection(getFirestore(), COLLECTIONS.users, userId, USER_COLLECTIONS.trips),
    catches: collection(getFirestore(), COLLECTIONS.users, userId, USER_COLLECTIONS.catches),
  });

  return {
    pullTrips: (userId, cursor) =>
      pullPage(getCollections(userId).trips, tripVersionSchema, cursor),
    pullCatches: (userId, cursor) =>
      pullPage(getCollections(userId).catches, catchVersionSchema, cursor),
    async runTripTransaction(userId, tripTransaction) {
      try {
        return await runTransaction(
          getFirestore(),
          (transaction) => executeTransaction(transaction, getCollections(userId), tripTransaction),
          // The SDK's own retries would continue after a timeout or sign-out.
          { maxAttempts: 1 },
        );
      } catch (error) {
        const isRefusal =
          error instanceof z.ZodError || refusalErrorSchema.safeParse(error).success;
        throw isRefusal ? new RecordRefusedError(tripTransaction.tripId, error) : error;
      }
    },
  };
}
