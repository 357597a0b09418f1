import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';

import type { PushEvent, PushHandler, PushService } from '@/services/device/pushService';

import { FAKE_PUSH_KEY, type FakePushState } from './fakePushStorage';

/** The schedule is polled, because a reminder can be further away than `setTimeout` allows. */
const POLL_INTERVAL_MS = 500;

export interface FakePushService extends PushService {
  store: StoreApi<FakePushState>;
  emitTap: PushHandler;
}

function addHandler(handlers: Set<PushHandler>, handler: PushHandler): () => void {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

/** Fires local events, which `FakePushBanner` shows. `register` grants without a prompt. */
export function createFakePushService(): FakePushService {
  const store = createStore<FakePushState>(() => ({
    permission: 'requestable',
    scheduledEvents: [],
    shownEvents: [],
  }));
  const receiveHandlers = new Set<PushHandler>();
  const tapHandlers = new Set<PushHandler>();
  const initialLoad = AsyncStorage.getItem(FAKE_PUSH_KEY).then((json) => {
    if (json) store.setState(JSON.parse(json));
  });

  async function updateState(
    getChanges: (state: FakePushState) => Partial<FakePushState>,
  ): Promise<void> {
    await initialLoad;
    store.setState(getChanges);
    await AsyncStorage.setItem(FAKE_PUSH_KEY, JSON.stringify(store.getState()));
  }

  function omitMessage<Event extends PushEvent>(events: Event[], messageId: string): Event[] {
    return events.filter(({ message }) => message.id !== messageId);
  }

  const service: FakePushService = {
    store,
    async getPermission() {
      await initialLoad;
      return store.getState().permission;
    },
    async register() {
      if ((await service.getPermission()) === 'refused') return 'refused';
      await updateState(() => ({ permission: 'granted' }));
      return 'granted';
    },
    async send(userId, message) {
      await updateState(({ scheduledEvents, shownEvents }) => ({
        scheduledEvents: omitMessage(scheduledEvents, message.id),
        shownEvents: [...shownEvents, { userId, message }],
      }));
      for (const handler of receiveHandlers) handler({ userId, message });
    },
    schedule: (userId, message, time) =>
      updateState(({ scheduledEvents }) => ({
        scheduledEvents: [
          ...omitMessage(scheduledEvents, message.id),
          { userId, message, timeMs: time.getTime() },
        ],
      })),
    cancel: (messageId) =>
      updateState(({ scheduledEvents, shownEvents }) => ({
        scheduledEvents: omitMessage(scheduledEvents, messageId),
        shownEvents: omitMessage(shownEvents, messageId),
      })),
    cancelAll: () => updateState(() => ({ scheduledEvents: [], shownEvents: [] })),
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    onTap: (handler) => addHandler(tapHandlers, handler),
    emitTap(event) {
      void service.cancel(event.message.id);
      for (const handler of tapHandlers) handler(event);
    },
  };

  setInterval(() => {
    for (const { userId, message, timeMs } of store.getState().scheduledEvents) {
      if (timeMs <= Date.now()) void service.send(userId, message);
    }
  }, POLL_INTERVAL_MS);

  return service;
}
