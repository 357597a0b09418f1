import { chunk } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { getImageName } from '@/store/imageStore';

import { useAsyncAction } from './useAsyncAction';
import { useContent } from './useContent';
import { useDeviceStore } from './useStores';

const MAPS_PER_BATCH = 3;

export interface MapDownloads {
  status: 'idle' | 'pending' | 'failed' | 'complete';
  savedCount: number;
  totalCount: number;
  remainingByteCount: number;
  saveAllMaps: () => Promise<void>;
}

export function useMapDownloads(): MapDownloads {
  const { areas } = useContent();
  const { savedImageByName, saveImage } = useDeviceStore('images', (state) => state);
  const unsavedAreas = areas.filter(
    ({ mapImageUrl }) => savedImageByName[getImageName(mapImageUrl)]?.imageUrl !== mapImageUrl,
  );

  const saveAction = useAsyncAction(async () => {
    let failureCount = 0;
    for (const batch of chunk(unsavedAreas, MAPS_PER_BATCH)) {
      const results = await Promise.all(batch.map(({ mapImageUrl }) => saveImage(mapImageUrl)));
      failureCount += results.filter((isSaved) => !isSaved).length;
      // Without a signal, each further batch would only wait for the request timeout.
      if (!results.includes(true)) break;
    }
    if (failureCount > 0) throw new Error(`${failureCount} map downloads failed`);
  });

  return {
    status: unsavedAreas.length === 0 ? 'complete' : saveAction.status,
    savedCount: areas.length - unsavedAreas.length,
    totalCount: areas.length,
    remainingByteCount: sumBy(unsavedAreas, ({ mapByteCount }) => mapByteCount),
    saveAllMaps: saveAction.run,
  };
}
