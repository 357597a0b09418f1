import type { Catch, TripDocument } from '@saltchuck/domain';
import { buildUuid } from '@saltchuck/domain/testing';

import { createLogbookServices, resetLogbookServer } from '@/tests/support/logbookServer';
import { createSimulatedPhone } from '@/tests/support/simulatedPhone';

export const USER_ID = 'user-1';

interface Message {
  deliver: () => void;
  drop: (error: Error) => void;
}

/** Each request, and then its response, waits in `messages` until it is delivered or dropped. */
async function createPhone(createId: () => string) {
  const messages: Message[] = [];
  const transmitMessage = () =>
    new Promise<void>((deliver, drop) => messages.push({ deliver, drop }));
  const services = createLogbookServices(async (request) => {
    await transmitMessage();
    const response = await request();
    await transmitMessage();
    return response;
  });
  const phone = await createSimulatedPhone({ userId: USER_ID, createId, ...services });
  return Object.assign(phone, { messages });
}
export type Phone = Awaited<ReturnType<typeof createPhone>>;

export async function createSimulation() {
  resetLogbookServer();
  let idCount = 0;
  const createId = () => buildUuid((idCount += 1));
  return {
    phones: [await createPhone(createId), await createPhone(createId)],
    createId,
    /** The tokens and photo keys that no user has seen and then replaced or deleted. */
    expectedTokens: new Set<string>(),
    expectedPhotoKeys: new Set<string>(),
    /** A catch keeps its `speciesId`, which is unique, when it moves to another trip. */
    movedSpeciesIds: [] as string[],
  };
}
export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

export type Command = (simulation: Simulation, phone: Phone, argument: number) => unknown;

export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Each save writes a unique token: a trip's `areaId`, or a catch's `notes`. */
export const getToken = (version: TripDocument | Catch) =>
  'tripId' in version ? version.notes : version.areaId;

export const listVersionConflicts = (phone: Phone) =>
  phone.listConflicts().flatMap((conflicts) => conflicts.versionConflicts);

export const listOtherVersions = (phone: Phone) =>
  listVersionConflicts(phone).map(({ other }) => other);

export const listOrphans = (phone: Phone) =>
  phone.context.repository.listEntries().flatMap((entry) => entry.orphanedCatches);
