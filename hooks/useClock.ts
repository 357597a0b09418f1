import type { IsoDate } from '@saltchuck/domain';

import { useDeviceStore } from './useStores';

/** Returns the current instant, updated every minute and on foreground. */
export function useNow(): Date {
  return useDeviceStore('clock', (state) => state.now);
}

/** Returns the date in British Columbia, updated at its midnight. */
export function useToday(): IsoDate {
  return useDeviceStore('clock', (state) => state.today);
}
