import type { Catch, Trip } from '@saltchuck/domain';

import { useUserStore } from './useStores';

const NO_CATCHES: Catch[] = [];

export function useTrip(tripId: string | undefined): Trip | undefined {
  return useUserStore('logbook', ({ trips }) => trips.find(({ id }) => id === tripId));
}

export function useTripCatches(tripId: string): Catch[] {
  return useUserStore('logbook', (state) => state.catchesByTripId[tripId] ?? NO_CATCHES);
}
