import { useEffect, useState } from 'react';

import { useUserStore } from './useStores';

/** Returns `undefined` until the phone has the photo. A failed download repeats after each sync. */
export function usePhotoUri(photoKey: string): string | undefined {
  const getPhotoUri = useUserStore('logbook', (state) => state.getPhotoUri);
  const isSyncIdle = useUserStore('logbook', (state) => state.syncStatus === 'idle');
  const [photo, setPhoto] = useState<{ photoKey: string; uri?: string }>();
  const uri = photo?.photoKey === photoKey ? photo.uri : undefined;

  useEffect(() => {
    if (uri) return undefined;
    let isCurrent = true;
    void getPhotoUri(photoKey)
      .catch(() => undefined)
      .then((loadedUri) => isCurrent && setPhoto({ photoKey, uri: loadedUri }));
    return () => {
      isCurrent = false;
    };
  }, [photoKey, uri, isSyncIdle, getPhotoUri]);

  return uri;
}
