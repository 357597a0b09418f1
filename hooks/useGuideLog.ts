import { buildGuideLog, type GuideLog } from '@saltchuck/domain';
import { useMemo } from 'react';

import { useToday } from './useClock';
import { useUserStore } from './useStores';

export function useGuideLog(): GuideLog {
  const trips = useUserStore('logbook', (state) => state.trips);
  const today = useToday();
  return useMemo(() => buildGuideLog(trips, today), [trips, today]);
}
