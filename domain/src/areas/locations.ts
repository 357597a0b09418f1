import { findArea, type Content } from '../content';
import type { FishingLocation } from '../logbook';

/** Returns each subarea that `location` could be, or the area itself when it is undivided. */
export function listPossibleLocations(
  content: Content,
  { areaId, subareaId }: FishingLocation,
): FishingLocation[] {
  if (subareaId !== undefined) return [{ areaId, subareaId }];
  const subareas = findArea(content, areaId)?.subareas ?? [];
  return subareas.length > 0 ? subareas.map(({ id }) => ({ areaId, subareaId: id })) : [{ areaId }];
}
