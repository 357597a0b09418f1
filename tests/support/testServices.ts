import { deviceServices } from '@/deviceServices';
import { createExpoPushService } from '@/services/device/expoPushService';
import type { Services } from '@/services/services';

import { createFakeBackend, type ServerState } from './fakeBackend';
import { createLogbookServices, createNetworkTransport } from './logbookServer';

/** The production device services, over mocked native modules, and a backend in memory. */
export function createTestServices(server: ServerState): Services {
  return {
    ...deviceServices,
    backend: createFakeBackend(server),
    pushService: createExpoPushService(),
    ...createLogbookServices(createNetworkTransport(server)),
  };
}
