import { isLive, type RecordVersion } from '@saltchuck/domain';
import { buildCatch, buildTrip } from '@saltchuck/domain/testing';
import { difference, uniq } from 'es-toolkit/array';

import { logbookServer } from '@/tests/support/logbookServer';

import { importPhoto } from '../photoFiles';
import {
  getToken,
  listOrphans,
  listOtherVersions,
  listVersionConflicts,
  USER_ID,
  type Command,
  type Phone,
  type Simulation,
} from './simulation';

function releaseVersions(simulation: Simulation, versions: RecordVersion[]) {
  for (const version of versions.filter(isLive)) {
    simulation.expectedTokens.delete(getToken(version));
    if ('tripId' in version && version.photoKey)
      simulation.expectedPhotoKeys.delete(version.photoKey);
  }
}

/** Releases what `phone` shows of the record `recordId` and, for a trip, of its catches. */
function releaseRecord(simulation: Simulation, phone: Phone, recordId: string) {
  const versions = [...phone.listTrips(), ...phone.listCatches(), ...listOtherVersions(phone)];
  const isReleased = (version: RecordVersion) =>
    version.id === recordId || ('tripId' in version && version.tripId === recordId);
  releaseVersions(simulation, versions.filter(isReleased));
}

const listEditableTrips = (phone: Phone) =>
  phone.listTrips().filter((trip) => trip.guideStatus !== 'submitted');

function listEditableCatches(phone: Phone) {
  const tripIds = listEditableTrips(phone).map((trip) => trip.id);
  return phone.listCatches().filter(({ tripId }) => tripIds.includes(tripId));
}

function createToken({ createId, expectedTokens }: Simulation) {
  const token = createId();
  expectedTokens.add(token);
  return token;
}

async function createPhoto(simulation: Simulation, phone: Phone) {
  const photoKey = await importPhoto(phone.context, 'camera.jpg');
  simulation.expectedPhotoKeys.add(photoKey);
  return photoKey;
}

/** Defines a command that runs on one of the items that `listItems` returns, if there are any. */
function createItemCommand<Item>(
  listItems: (phone: Phone) => Item[],
  runCommand: (simulation: Simulation, phone: Phone, item: Item) => unknown,
): Command {
  return (simulation, phone, index) => {
    const items = listItems(phone);
    const item = items[index % items.length];
    return item && runCommand(simulation, phone, item);
  };
}

export const editCommands: Record<string, Command> = {
  createTrip: (simulation, phone) =>
    phone.saveTrip(buildTrip({ id: simulation.createId(), areaId: createToken(simulation) })),
  editTrip: createItemCommand(listEditableTrips, (simulation, phone, trip) => {
    releaseVersions(simulation, [trip]);
    return phone.saveTrip({ ...trip, areaId: createToken(simulation) });
  }),
  deleteTrip: createItemCommand(listEditableTrips, (simulation, phone, { id }) => {
    releaseRecord(simulation, phone, id);
    return phone.deleteTrip(id);
  }),
  createCatch: createItemCommand(listEditableTrips, async (simulation, phone, trip) => {
    const id = simulation.createId();
    const photoKey = await createPhoto(simulation, phone);
    await phone.saveCatch(
      buildCatch({ id, tripId: trip.id, speciesId: id, notes: createToken(simulation), photoKey }),
    );
  }),
  editCatch: createItemCommand(listEditableCatches, (simulation, phone, version) => {
    simulation.expectedTokens.delete(version.notes);
    return phone.saveCatch({ ...version, notes: createToken(simulation) });
  }),
  replacePhoto: createItemCommand(listEditableCatches, async (simulation, phone, version) => {
    releaseVersions(simulation, [version]);
    const photoKey = await createPhoto(simulation, phone);
    await phone.saveCatch({ ...version, notes: createToken(simulation), photoKey });
  }),
  deleteCatch: createItemCommand(listEditableCatches, (simulation, phone, { id }) => {
    releaseRecord(simulation, phone, id);
    return phone.deleteCatch(id);
  }),
};

const listRestorableConflicts = (phone: Phone) =>
  phone
    .listConflicts()
    .flatMap(({ tripStatus, versionConflicts }) =>
      tripStatus === 'submitted' ? [] : versionConflicts,
    );
const listOrphanConflicts = (phone: Phone) =>
  phone.listConflicts().filter((conflicts) => conflicts.orphanedCatches.length > 0);

export const conflictCommands: Record<string, Command> = {
  keepCurrentVersion: createItemCommand(listVersionConflicts, (simulation, phone, conflict) => {
    releaseVersions(simulation, [conflict.other]);
    return phone.keepCurrentVersion(conflict);
  }),
  restoreOtherVersion: createItemCommand(listRestorableConflicts, (simulation, phone, conflict) => {
    if (isLive(conflict.other)) releaseVersions(simulation, [conflict.current]);
    else releaseRecord(simulation, phone, conflict.other.id);
    return phone.restoreOtherVersion(conflict);
  }),
  moveOrphanedCatches: createItemCommand(
    listOrphanConflicts,
    async (simulation, phone, { trip }) => {
      const previousOrphans = listOrphans(phone);
      await phone.moveOrphanedCatches(trip.id);
      const movedOrphans = difference(previousOrphans, listOrphans(phone));
      simulation.movedSpeciesIds.push(...uniq(movedOrphans.map(({ speciesId }) => speciesId)));
    },
  ),
  discardOrphanedCatches: createItemCommand(listOrphanConflicts, (simulation, phone, { trip }) => {
    releaseVersions(simulation, phone.context.repository.getEntry(trip.id).orphanedCatches);
    return phone.discardOrphanedCatches(trip.id);
  }),
  submitTripOnServer(_simulation, _phone, index) {
    const trip = logbookServer.remote.readLogbook(USER_ID).trips.filter(isLive)[index];
    logbookServer.remote.writeLogbook(USER_ID, {
      trips: trip ? [{ ...trip, guideStatus: 'submitted', submittedAt: trip.updatedAt }] : [],
    });
  },
};
