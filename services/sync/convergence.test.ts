import { hasLocalChanges, isLive } from '@saltchuck/domain';
import { countBy, difference, sortBy } from 'es-toolkit/array';
import fc from 'fast-check';

import { logbookServer } from '@/tests/support/logbookServer';

import { networkCommands, syncPhone } from './testing/networkCommands';
import {
  createSimulation,
  flushPromises,
  getToken,
  listOrphans,
  listOtherVersions,
  USER_ID,
} from './testing/simulation';
import { conflictCommands, editCommands } from './testing/userCommands';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 200);
const START_MS = Date.parse('2026-08-15T16:00:00.000Z');

jest.setTimeout(600 * RUN_COUNT);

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
    for (const phone of simulation.phones) await syncPhone(phone);
  }
}

/** Starts both phones with one trip of two catches, runs `steps`, then syncs without faults. */
async function runSteps(steps) {
  const simulation = await createSimulation();
  jest.setSystemTime(START_MS);
  for (const name of ['createTrip', 'createCatch', 'createCatch'])
    await commands[name](simulation, simulation.phones[0], 0);
  for (const phone of simulation.phones) await syncPhone(phone);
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
  const conflictVersions = [...phones.flatMap(listOtherVersions), ...phones.flatMap(listOrphans)];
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
