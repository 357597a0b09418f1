import type { StoreApi } from 'zustand';

import type { PositionResult } from '@/services/device/position';
import type { Services } from '@/services/services';
import { openStorageScope } from '@/services/storage/storageScope';
import { loadAppStore, type AppState } from '@/store/appStore';

import { createServerState, type ServerState } from './fakeBackend';
import { mockPosition } from './mockPosition';
import { createTestServices } from './testServices';

/** With `user`, the phone starts signed in. */
export interface PhoneOptions extends Partial<ServerState> {
  /** The instant on the fake clock; by default 9:00 a.m. on 2026-08-15 in British Columbia. */
  now?: string;
  position?: PositionResult;
}

export interface TestPhone {
  server: ServerState;
  services: Services;
}

/** Storage and files persist between calls within one test, so a second call is a restart. */
export async function preparePhone({
  now = '2026-08-15T16:00:00.000Z',
  position = { status: 'notAsked' },
  ...serverState
}: PhoneOptions): Promise<TestPhone> {
  jest.useFakeTimers({ now: new Date(now) });
  mockPosition(position);
  const server = createServerState(serverState);
  const services = createTestServices(server);
  if (server.user)
    await openStorageScope('device', services.fileStore).storage.writeValue('session', server.user);
  return { server, services };
}

/** Loads and refreshes the app's stores without rendering anything. */
export async function launchStores(
  options: PhoneOptions = {},
): Promise<TestPhone & { appStore: StoreApi<AppState> }> {
  const phone = await preparePhone(options);
  const appStore = await loadAppStore(phone.services);
  void appStore.getState().refreshStores();
  await jest.advanceTimersByTimeAsync(0);
  return { ...phone, appStore };
}
