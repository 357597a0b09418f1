import { getFisheryDate, type IsoDate } from '@saltchuck/domain';
import { createStore, type StoreApi } from 'zustand';

export interface ClockState {
  now: Date;
  /** The date in British Columbia. */
  today: IsoDate;
  refresh: () => Promise<void>;
}

function readClock(): Pick<ClockState, 'now' | 'today'> {
  const now = new Date();
  return { now, today: getFisheryDate(now) };
}

export function createClockStore(): StoreApi<ClockState> {
  return createStore<ClockState>((set) => ({
    ...readClock(),
    refresh: async () => set(readClock()),
  }));
}
