import { findArea } from '@saltchuck/domain';
import { useEffect } from 'react';

import { useDetectedLocation } from './usePosition';
import { useDeviceStore } from './useStores';

/** Saves the detected area's map, so that a nearby closure can be drawn once offline. */
export function useDetectedMapDownload(): void {
  const release = useDeviceStore('content', (state) => state.release);
  const saveImage = useDeviceStore('images', (state) => state.saveImage);
  const areaId = useDetectedLocation()?.areaId;

  // Every successful content check replaces `release`, which retries a failed download.
  useEffect(() => {
    const area = release && areaId && findArea(release.content, areaId);
    if (area) void saveImage(area.mapImageUrl);
  }, [release, areaId, saveImage]);
}
