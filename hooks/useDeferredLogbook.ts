import { useDeferredValue } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { LogbookView } from '@/store/logbookView';

import { useUserStore } from './useStores';

type LogbookRecords = Pick<LogbookView, 'trips' | 'catches' | 'catchesByTripId'>;

function selectRecords({ trips, catches, catchesByTripId }: LogbookView): LogbookRecords {
  return { trips, catches, catchesByTripId };
}

/** For a pass over the whole log: a change reaches it in a background render, after a save shows. */
export function useDeferredLogbook(): LogbookRecords {
  return useDeferredValue(useUserStore('logbook', useShallow(selectRecords)));
}
