import type { CatchVersion, TripVersion, VersionSet } from '@saltchuck/domain';
import { z } from 'zod';

/** A document's `syncedAt` and id. The id is needed because one transaction has one timestamp. */
export const pullCursorSchema = z.object({
  seconds: z.int(),
  nanoseconds: z.int(),
  documentId: z.string(),
});
export type PullCursor = z.infer<typeof pullCursorSchema>;

export interface PulledPage<Version> {
  /** Omits malformed documents. */
  versions: Version[];
  /** The position of the page's last document. Absent when the page is empty. */
  cursor?: PullCursor;
  hasNextPage: boolean;
}

export interface TripTransaction {
  tripId: string;
  catchIds: string[];
  /** Receives the versions that exist on the server, and returns those to write. */
  selectWrites: (serverVersions: VersionSet) => VersionSet;
}

export interface TransactionResult {
  readVersions: VersionSet;
  writtenVersions: VersionSet;
}

/** The server's trips and catches. The caller applies the timeout. */
export interface LogbookRemote {
  pullTrips(userId: string, cursor?: PullCursor): Promise<PulledPage<TripVersion>>;
  pullCatches(userId: string, cursor?: PullCursor): Promise<PulledPage<CatchVersion>>;
  /** Rejects with `RecordRefusedError` when the cause is a record and not the connection. */
  runTripTransaction(userId: string, transaction: TripTransaction): Promise<TransactionResult>;
}

export class RecordRefusedError extends Error {
  constructor(tripId: string, cause?: unknown) {
    super(`A record of trip ${tripId} was refused by the server or is malformed there`, { cause });
  }
}
