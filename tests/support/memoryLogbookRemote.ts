import {
  isLive,
  type CatchVersion,
  type RecordVersion,
  type TripVersion,
  type VersionSet,
} from '@saltchuck/domain';
import { sortBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import {
  RecordRefusedError,
  type LogbookRemote,
  type PullCursor,
  type PulledPage,
} from '@/services/backend/logbookRemote';

type Collection<Version> = Map<string, { version: Version; cursor: Required<PullCursor> }>;

interface Logbook {
  trips: TripVersion[];
  catches: CatchVersion[];
}

interface MemoryLogbookRemote extends LogbookRemote {
  /** A transaction that writes a record with one of these ids is refused. */
  refusedIds: Set<string>;
  readLogbook(userId: string): Logbook;
  /** Writes without checks, as a function or the seed does. */
  writeLogbook(userId: string, logbook: Partial<Logbook>): void;
}

function pullPage<Version>(
  collection: Collection<Version>,
  pageSize: number,
  start?: PullCursor,
): PulledPage<Version> {
  const isAfterStart = ({ seconds, documentId }: Required<PullCursor>) =>
    !start ||
    seconds > start.seconds ||
    (seconds === start.seconds && start.documentId !== undefined && documentId > start.documentId);
  const documents = sortBy(
    [...collection.values()].filter(({ cursor }) => isAfterStart(cursor)),
    [({ cursor }) => cursor.seconds, ({ cursor }) => cursor.documentId],
  ).slice(0, pageSize);
  return {
    versions: documents.map(({ version }) => version),
    cursor: documents.at(-1)?.cursor,
    hasNextPage: documents.length === pageSize,
  };
}

/** The conditions of firestore.rules that depend on stored documents. */
function isWriteAllowed(stored: VersionSet, written: VersionSet): boolean {
  if (stored.trip && isLive(stored.trip) && stored.trip.guideStatus === 'submitted') {
    return !written.trip && written.catches.length === 0;
  }
  const trip = written.trip ?? stored.trip;
  return written.catches.filter(isLive).every(({ id, enhanced }) => {
    const storedCatch = stored.catches.filter(isLive).find((version) => version.id === id);
    return (
      trip && isLive(trip) && (!enhanced || enhanced.sharedAt === storedCatch?.enhanced?.sharedAt)
    );
  });
}

export function createMemoryLogbookRemote(pageSize = 200): MemoryLogbookRemote {
  const refusedIds = new Set<string>();
  const getCollections = memoize((_userId: string) => ({
    trips: new Map() as Collection<TripVersion>,
    catches: new Map() as Collection<CatchVersion>,
  }));
  let commitCount = 0;

  function writeDocument<Version extends RecordVersion>(
    collection: Collection<Version>,
    version: Version,
  ) {
    collection.set(version.id, {
      version: JSON.parse(JSON.stringify({ ...version, syncState: undefined })),
      cursor: { seconds: commitCount, nanoseconds: 0, documentId: version.id },
    });
  }

  function writeLogbook(userId: string, { trips = [], catches = [] }: Partial<Logbook>) {
    commitCount += 1;
    for (const version of trips) writeDocument(getCollections(userId).trips, version);
    for (const version of catches) writeDocument(getCollections(userId).catches, version);
  }

  function readLogbook(userId: string): Logbook {
    const { trips, catches } = getCollections(userId);
    return {
      trips: [...trips.values()].map(({ version }) => version),
      catches: [...catches.values()].map(({ version }) => version),
    };
  }

  return {
    refusedIds,
    readLogbook,
    writeLogbook,
    pullTrips: async (userId, cursor) => pullPage(getCollections(userId).trips, pageSize, cursor),
    pullCatches: async (userId, cursor) =>
      pullPage(getCollections(userId).catches, pageSize, cursor),
    async runTripTransaction(userId, { tripId, catchIds, selectWrites }) {
      const logbook = readLogbook(userId);
      const readVersions = {
        trip: logbook.trips.find(({ id }) => id === tripId),
        catches: logbook.catches.filter(({ id }) => catchIds.includes(id)),
      };
      const writtenVersions = selectWrites(readVersions);
      const { trip, catches } = writtenVersions;
      const trips = trip ? [trip] : [];
      const hasRefusedId = [...trips, ...catches].some(({ id }) => refusedIds.has(id));
      if (hasRefusedId || !isWriteAllowed(readVersions, writtenVersions))
        throw new RecordRefusedError(tripId);
      writeLogbook(userId, { trips, catches });
      return { readVersions, writtenVersions };
    },
  };
}
