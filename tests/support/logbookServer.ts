import type { Services } from '@/services/services';

import type { ServerState } from './fakeBackend';
import { createMemoryLogbookRemote } from './memoryLogbookRemote';
import { createMemoryMediaStore } from './memoryMediaStore';

function createLogbookServer() {
  return { remote: createMemoryLogbookRemote(), mediaStore: createMemoryMediaStore() };
}

/** The server's trips, catches and photos. Like the phone's storage, it lasts for one test. */
export const logbookServer = createLogbookServer();

export function resetLogbookServer(): void {
  Object.assign(logbookServer, createLogbookServer());
}

beforeEach(resetLogbookServer);

type Transport = <Result>(request: () => Promise<Result>) => Promise<Result>;

/** Returns services that reach `logbookServer` through `transport`, which can inject faults. */
export function createLogbookServices(
  transport: Transport,
): Pick<Services, 'logbookRemote' | 'mediaStore'> {
  const { remote, mediaStore } = logbookServer;
  return {
    logbookRemote: {
      pullTrips: (userId, cursor) => transport(() => remote.pullTrips(userId, cursor)),
      pullCatches: (userId, cursor) => transport(() => remote.pullCatches(userId, cursor)),
      runTripTransaction: (userId, transaction) =>
        transport(() => remote.runTripTransaction(userId, transaction)),
    },
    mediaStore: {
      put: (key, file) => transport(() => mediaStore.put(key, file)),
      get: (key) => transport(() => mediaStore.get(key)),
      delete: (key) => transport(() => mediaStore.delete(key)),
    },
  };
}

export function createNetworkTransport(server: Pick<ServerState, 'network'>): Transport {
  return async (request) => {
    if (server.network === 'offline') throw new Error('Request failed: network is "offline"');
    return server.network === 'stalled' ? new Promise(() => undefined) : request();
  };
}
