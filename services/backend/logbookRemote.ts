import type { CatchVersion, TripVersion, VersionSet } from '@saltchuck/domain';

/** The `syncedAt` after which a page starts. */
export interface PullCursor {
  seconds: number;
  nanoseconds: number;
  /** Needed between pages, because the documents of one transaction share a timestamp. */
  documentId?: string;
}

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
