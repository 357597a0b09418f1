import { hasLocalChanges, isLive } from '@saltchuck/domain';
import { buildCatch, buildTrip, buildUuid } from '@saltchuck/domain/testing';
import { countBy, difference, sortBy } from 'es-toolkit/array';
import fc from 'fast-check';

import {
  createLogbookServices,
  logbookServer,
  resetLogbookServer,
} from '@/tests/support/logbookServer';
import { createSimulatedPhone } from '@/tests/support/simulatedPhone';

import { REQUEST_TIMEOUT_MS } from '../backend/requestTimeout';
import { importPhoto } from './photoFiles';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 200);
const USER_ID = 'user-1';
const START_MS = Date.parse('2026-08-15T16:00:00.000Z');

jest.setTimeout(600 * RUN_COUNT);

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
const selectItem = (items, index) => items[index % items.length];

/** Each save writes a unique token: a trip's `areaId`, or a catch's `notes`. */
const getToken = (version) => ('tripId' in version ? version.notes : version.areaId);

/** Holds each request, and then its response, until the test delivers or drops it. */
function createNetwork() {
  const messages = [];
  const transmitMessage = () => new Promise((deliver, drop) => messages.push({ deliver, drop }));
  return {
    messages,
    async transport(request) {
      await transmitMessage();
      const response = await request();
      await transmitMessage();
      return response;
    },
  };
}

async function createSimulation() {
  resetLogbookServer();
  let idCount = 0;
  const createId = () => buildUuid((idCount += 1));
  async function createPhone() {
    const { messages, transport } = createNetwork();
    const phone = await createSimulatedPhone({
      userId: USER_ID,
      createId,
      ...createLogbookServices(transport),
    });
    return Object.assign(phone, { messages });
  }
  return {
    phones: [await createPhone(), await createPhone()],
    createId,
    /** The tokens and photo keys that no user has seen and then replaced or deleted. */
    expectedTokens: new Set(),
    expectedPhotoKeys: new Set(),
    /** A catch keeps its `speciesId`, which is unique, when it moves to another trip. */
    movedSpeciesIds: [],
  };
}

function releaseVersions({ expectedTokens, expectedPhotoKeys }, versions) {
  for (const version of versions) {
    expectedTokens.delete(getToken(version));
    expectedPhotoKeys.delete(version.photoKey);
  }
}

const listVersionConflicts = (phone) =>
  phone.listConflicts().flatMap((conflicts) => conflicts.versionConflicts);
const listOtherVersions = (phone) => listVersionConflicts(phone).map(({ other }) => other);
const listOrphans = (phone, trip) => phone.context.repository.getEntry(trip.id).orphanedCatches;

function listConflictVersions(phone) {
  return [
    ...listOtherVersions(phone),
    ...phone.listConflicts().flatMap(({ trip }) => listOrphans(phone, trip)),
  ];
}

/** Releases what `phone` shows of the record `recordId` and, for a trip, of its catches. */
function releaseRecord(simulation, phone, recordId) {
  const versions = [...phone.listTrips(), ...phone.listCatches(), ...listOtherVersions(phone)];
  releaseVersions(
    simulation,
    versions.filter(({ id, tripId }) => id === recordId || tripId === recordId),
  );
}

const listEditableTrips = (phone) =>
  phone.listTrips().filter((trip) => trip.guideStatus !== 'submitted');

function listEditableCatches(phone) {
  const tripIds = listEditableTrips(phone).map((trip) => trip.id);
  return phone.listCatches().filter(({ tripId }) => tripIds.includes(tripId));
}

function createToken({ createId, expectedTokens }) {
  const token = createId();
  expectedTokens.add(token);
  return token;
}

async function createPhoto(simulation, phone) {
  const photoKey = await importPhoto(phone.context, 'camera.jpg');
  simulation.expectedPhotoKeys.add(photoKey);
  return photoKey;
}

async function deliverMessages(phone, messageCount) {
  await flushPromises();
  for (let count = 0; count < messageCount && phone.messages.length > 0; count += 1) {
    phone.messages.shift().deliver();
    await flushPromises();
  }
}

/** Defines a command that runs on one of the items that `listItems` returns, if there are any. */
const createItemAction = (listItems, run) => (simulation, phone, index) => {
  const item = selectItem(listItems(phone), index);
  return item && run(simulation, phone, item);
};

const editCommands = {
  createTrip: (simulation, phone) =>
    phone.saveTrip(buildTrip({ id: simulation.createId(), areaId: createToken(simulation) })),
  editTrip: createItemAction(listEditableTrips, (simulation, phone, trip) => {
    releaseVersions(simulation, [trip]);
    return phone.saveTrip({ ...trip, areaId: createToken(simulation) });
  }),
  deleteTrip: createItemAction(listEditableTrips, (simulation, phone, { id }) => {
    releaseRecord(simulation, phone, id);
    return phone.deleteTrip(id);
  }),
  createCatch: createItemAction(listEditableTrips, async (simulation, phone, trip) => {
    const id = simulation.createId();
    const photoKey = await createPhoto(simulation, phone);
    await phone.saveCatch(
      buildCatch({ id, tripId: trip.id, speciesId: id, notes: createToken(simulation), photoKey }),
    );
  }),
  editCatch: createItemAction(listEditableCatches, (simulation, phone, version) => {
    simulation.expectedTokens.delete(version.notes);
    return phone.saveCatch({ ...version, notes: createToken(simulation) });
  }),
  replacePhoto: createItemAction(listEditableCatches, async (simulation, phone, version) => {
    releaseVersions(simulation, [version]);
    const photoKey = await createPhoto(simulation, phone);
    await phone.saveCatch({ ...version, notes: createToken(simulation), photoKey });
  }),
  deleteCatch: createItemAction(listEditableCatches, (simulation, phone, { id }) => {
    releaseRecord(simulation, phone, id);
    return phone.deleteCatch(id);
  }),
};

const listRestorableConflicts = (phone) =>
  phone
    .listConflicts()
    .flatMap(({ tripStatus, versionConflicts }) =>
      tripStatus === 'submitted' ? [] : versionConflicts,
    );
const listOrphanConflicts = (phone) =>
  phone.listConflicts().filter((conflicts) => conflicts.orphanedCatches.length > 0);

const conflictCommands = {
  keepCurrentVersion: createItemAction(listVersionConflicts, (simulation, phone, conflict) => {
    releaseVersions(simulation, [conflict.other]);
    return phone.keepCurrentVersion(conflict);
  }),
  restoreOtherVersion: createItemAction(listRestorableConflicts, (simulation, phone, conflict) => {
    if (isLive(conflict.other)) releaseVersions(simulation, [conflict.current]);
    else releaseRecord(simulation, phone, conflict.other.id);
    return phone.restoreOtherVersion(conflict);
  }),
  moveOrphanedCatches: createItemAction(
    listOrphanConflicts,
    (simulation, phone, { trip, orphanedCatches }) => {
      simulation.movedSpeciesIds.push(...orphanedCatches.map(({ speciesId }) => speciesId));
      return phone.moveOrphanedCatches(trip.id);
    },
  ),
  discardOrphanedCatches: createItemAction(listOrphanConflicts, (simulation, phone, { trip }) => {
    releaseVersions(simulation, listOrphans(phone, trip));
    return phone.discardOrphanedCatches(trip.id);
  }),
  submitTripOnServer(_simulation, _phone, index) {
    const trip = logbookServer.remote.readLogbook(USER_ID).trips.filter(isLive)[index];
    const trips = trip ? [{ ...trip, guideStatus: 'submitted', submittedAt: trip.updatedAt }] : [];
    logbookServer.remote.writeLogbook(USER_ID, { trips });
  },
};

const networkCommands = {
  syncPartially(_simulation, phone, messageCount) {
    void phone.syncLogbook();
    return deliverMessages(phone, messageCount);
  },
  syncFully: (simulation, phone) => networkCommands.syncPartially(simulation, phone, Infinity),
  async dropMessage(simulation, phone, messageIndex) {
    await networkCommands.syncPartially(simulation, phone, messageIndex);
    phone.messages.shift()?.drop(new Error('Message dropped'));
  },
  /** The pending requests still reach the server later. */
  expireTimeouts: () => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS),
  restartPhone: (_simulation, phone) => phone.restart(),
};

const commands = { ...editCommands, ...conflictCommands, ...networkCommands };

function generateSteps(commandNames, phoneIndexes) {
  return fc.record({
    commandName: fc.constantFrom(...commandNames),
    phoneIndex: fc.constantFrom(...phoneIndexes),
    argument: fc.nat(11),
    // A narrow range, so that clocks often tie and go backwards.
    clockOffsetMs: fc.nat(8),
  });
}

async function syncAllPhones(simulation) {
  for (let roundIndex = 0; roundIndex < 3; roundIndex += 1) {
    for (const phone of simulation.phones) await commands.syncFully(simulation, phone);
  }
}

/** Starts both phones with one trip of two catches, runs `steps`, then syncs without faults. */
async function runSteps(steps) {
  const simulation = await createSimulation();
  jest.setSystemTime(START_MS);
  for (const name of ['createTrip', 'createCatch', 'createCatch'])
    await commands[name](simulation, simulation.phones[0], 0);
  for (const phone of simulation.phones) await commands.syncFully(simulation, phone);
  for (const { commandName, phoneIndex, argument, clockOffsetMs } of steps) {
    jest.setSystemTime(START_MS + clockOffsetMs);
    await commands[commandName](simulation, simulation.phones[phoneIndex], argument);
    await flushPromises();
  }
  await syncAllPhones(simulation);
  return simulation;
}

function readServerVersions() {
  const { trips, catches } = logbookServer.remote.readLogbook(USER_ID);
  return {
    trips: sortBy(trips.filter(isLive), ['id']),
    catches: sortBy(catches.filter(isLive), ['id']),
  };
}

const listServerPhotoKeys = () =>
  [...logbookServer.mediaStore.fileByKey.keys()].map((key) => key.split('/').at(-1));

function expectConvergence({ phones }) {
  const { trips, catches } = readServerVersions();
  for (const phone of phones) {
    expect(phone.listTrips()).toEqual(
      trips.map((trip) => ({ ...trip, syncState: expect.stringMatching(/synced|conflict/) })),
    );
    expect(phone.listCatches()).toEqual(catches);
  }
}

function expectNoLoss({ phones, expectedTokens, expectedPhotoKeys }) {
  const { trips, catches } = readServerVersions();
  const conflictVersions = phones.flatMap(listConflictVersions);
  const photoKeys = [...listServerPhotoKeys(), ...conflictVersions.map(({ photoKey }) => photoKey)];

  expect(
    difference([...expectedTokens], [...trips, ...catches, ...conflictVersions].map(getToken)),
  ).toEqual([]);
  expect(difference([...expectedPhotoKeys], photoKeys)).toEqual([]);
}

function expectNoDuplicates({ movedSpeciesIds }) {
  const copies = readServerVersions().catches.filter(({ id, speciesId }) => id !== speciesId);
  const moveCountBySpeciesId = countBy(movedSpeciesIds, (speciesId) => speciesId);
  for (const [speciesId, copyCount] of Object.entries(countBy(copies, (copy) => copy.speciesId))) {
    expect(copyCount).toBeLessThanOrEqual(moveCountBySpeciesId[speciesId]);
  }
}

async function assertProperty(stepGenerator, verifySimulation) {
  const stepLists = fc.array(stepGenerator, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(stepLists, async (steps) => {
    jest.clearAllTimers();
    await verifySimulation(await runSteps(steps));
  });
  await fc.assert(property, { seed: 20260815, numRuns: RUN_COUNT });
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
});

it('converges without loss or duplicates when two phones edit under faults', async () => {
  const steps = fc.oneof(
    generateSteps(Object.keys({ ...editCommands, ...conflictCommands }), [0, 1]),
    generateSteps(Object.keys(networkCommands), [0, 1]),
  );

  await assertProperty(steps, (simulation) => {
    expectConvergence(simulation);
    expectNoLoss(simulation);
    expectNoDuplicates(simulation);
  });
});

it('stores exactly the saved records and photos, without conflicts, when one phone edits under faults', async () => {
  const steps = fc.oneof(
    generateSteps(Object.keys(editCommands), [0]),
    generateSteps(Object.keys(networkCommands), [0, 1]),
  );

  await assertProperty(steps, async (simulation) => {
    const { phones, expectedTokens, expectedPhotoKeys } = simulation;
    const { trips, catches } = readServerVersions();
    const photoFiles = await phones[0].context.files.listFiles('photos');

    expectConvergence(simulation);
    expect([...trips, ...catches].map(getToken).sort()).toEqual([...expectedTokens]);
    expect(listServerPhotoKeys().sort()).toEqual([...expectedPhotoKeys]);
    expect(photoFiles.map(({ name }) => name)).toEqual([...expectedPhotoKeys]);
    expect(
      phones.flatMap(({ context }) => context.repository.listEntries()).filter(hasLocalChanges),
    ).toEqual([]);
  });
});
