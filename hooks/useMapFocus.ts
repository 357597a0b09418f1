import { getMedianVertex, type Area, type Position } from '@saltchuck/domain';

import { useDetectedLocation, usePositionFix } from './usePosition';

/** Returns the device's position when it is in the location, or else the middle of the subarea. */
export function useMapFocus(area: Area, subareaId: string | undefined): Position | undefined {
  const fix = usePositionFix();
  const detectedLocation = useDetectedLocation();
  const subarea = area.subareas.find(({ id }) => id === subareaId);

  if (!subarea) return detectedLocation?.areaId === area.id ? fix : undefined;
  return detectedLocation?.subareaId === subarea.id ? fix : getMedianVertex([subarea.polygon]);
}
