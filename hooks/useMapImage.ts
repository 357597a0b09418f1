import type { Area } from '@saltchuck/domain';
import { useEffect } from 'react';

import { getImageName } from '@/store/imageStore';

import { useContentImage, type ContentImageState } from './useContentImage';
import { useDeviceStore } from './useStores';

/** Never returns an older version of the map, whose bounds could misplace the closures on it. */
export function useMapImage({ mapImageUrl }: Area): ContentImageState {
  const image = useContentImage(mapImageUrl);
  const saveImage = useDeviceStore('images', (state) => state.saveImage);
  const savedImageUrl = useDeviceStore(
    'images',
    (state) => state.savedImageByName[getImageName(mapImageUrl)]?.imageUrl,
  );
  const isOutdated = savedImageUrl !== undefined && savedImageUrl !== mapImageUrl;

  useEffect(() => {
    if (isOutdated) void saveImage(mapImageUrl);
  }, [isOutdated, mapImageUrl, saveImage]);

  return isOutdated ? { status: 'unavailable', retry: () => saveImage(mapImageUrl) } : image;
}
