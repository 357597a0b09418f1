import {
  findClosures,
  type Closure,
  type LocationClosures,
  type LocationQuery,
} from '@saltchuck/domain';
import { useMemo } from 'react';

import { useContent } from './useContent';
import { useDeviceStore } from './useStores';

export function useClosures({ areaId, subareaId, date }: LocationQuery): LocationClosures {
  const content = useContent();
  return useMemo(
    () => findClosures(content, { areaId, subareaId, date }),
    [content, areaId, subareaId, date],
  );
}

/** Returns how many of `closures` arrived with the last update. */
export function useNewClosureCount(closures: Closure[]): number {
  const newClosureIds = useDeviceStore('content', (state) => state.release?.newClosureIds);
  return closures.filter(({ id }) => newClosureIds?.includes(id)).length;
}
