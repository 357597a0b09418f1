import {
  findClosures,
  measureClosureDistances,
  type Closure,
  type LocationClosures,
  type LocationQuery,
  type NearbyClosure,
} from '@saltchuck/domain';
import { useMemo } from 'react';

import { useContent } from './useContent';
import { usePositionFix } from './usePosition';
import { useDeviceStore } from './useStores';

const MAX_DISTANCE_KM = 50;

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

/** Measures from the device to each of `closures` within `maxDistanceKm`, nearest first. */
export function useClosureDistances(
  closures: Closure[],
  { maxDistanceKm = MAX_DISTANCE_KM } = {},
): NearbyClosure[] {
  const content = useContent();
  const fix = usePositionFix();
  return useMemo(
    () => (fix ? measureClosureDistances(content, closures, fix, maxDistanceKm) : []),
    [content, closures, fix, maxDistanceKm],
  );
}
