import { isTripUnderWay, type Trip } from '@saltchuck/domain';

import { useToday } from './useClock';
import { useUserStore } from './useStores';

/** Returns the newest of today's trips that has no end time. */
export function useTripUnderWay(): Trip | undefined {
  const today = useToday();
  return useUserStore('logbook', ({ trips }) => trips.find((trip) => isTripUnderWay(trip, today)));
}
