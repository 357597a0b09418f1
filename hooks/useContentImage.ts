import { useEffect, useState } from 'react';

import { getImageName } from '@/store/imageStore';

import { useDeviceStore } from './useStores';

export type ContentImageState =
  | { status: 'saved'; uri: string }
  | { status: 'loading' }
  | { status: 'unavailable'; retry: () => void };

/** Returns the phone's copy of a content image, and downloads it when there is none. */
export function useContentImage(imageUrl: string | undefined): ContentImageState {
  const uri = useDeviceStore(
    'images',
    (state) => imageUrl && state.savedImageByName[getImageName(imageUrl)]?.uri,
  );
  const saveImage = useDeviceStore('images', (state) => state.saveImage);
  const [failedImageUrl, setFailedImageUrl] = useState<string>();
  const isDownloadNeeded = imageUrl !== undefined && !uri && failedImageUrl !== imageUrl;

  useEffect(() => {
    if (!isDownloadNeeded) return;
    void saveImage(imageUrl).then((isSaved) => {
      if (!isSaved) setFailedImageUrl(imageUrl);
    });
  }, [imageUrl, isDownloadNeeded, saveImage]);

  if (uri) return { status: 'saved', uri };
  if (isDownloadNeeded) return { status: 'loading' };
  return { status: 'unavailable', retry: () => setFailedImageUrl(undefined) };
}
