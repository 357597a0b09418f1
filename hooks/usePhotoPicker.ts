import { union } from 'es-toolkit/array';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import {
  getPendingPhotoUri,
  importPickedPhoto,
  pickPhoto,
  type PhotoSource,
} from '@/services/device/photoPicker';

import { useAsyncAction } from './useAsyncAction';
import { useServices, useUserStore } from './useStores';

export interface PhotoPicker {
  status: 'idle' | 'pending' | 'failed';
  deniedSources: PhotoSource[];
  addPhoto: (source: PhotoSource) => Promise<void>;
}

interface PhotoPickerOptions {
  /** Imports the photo that was being picked when the app's process ended, if there is one. */
  shouldRecoverPhoto: boolean;
  onImport: (photoKey: string) => void;
}

export function usePhotoPicker({ shouldRecoverPhoto, onImport }: PhotoPickerOptions): PhotoPicker {
  const { listDeniedPhotoSources } = useServices();
  const importPhoto = useUserStore('logbook', (state) => state.importPhoto);
  const [deniedSources, setDeniedSources] = useState<PhotoSource[]>([]);
  const importAction = useAsyncAction(async (getUri: () => Promise<string | undefined>) => {
    const uri = await getUri();
    if (uri) onImport(await importPickedPhoto(uri, importPhoto));
  });

  async function pickPhotoUri(source: PhotoSource): Promise<string | undefined> {
    const result = await pickPhoto(source);
    if (result.status === 'denied') setDeniedSources((sources) => union(sources, [source]));
    return result.status === 'picked' ? result.uri : undefined;
  }

  const recoverPhoto = useEffectEvent(() => importAction.run(getPendingPhotoUri));
  useEffect(() => {
    if (shouldRecoverPhoto) void recoverPhoto();
  }, [shouldRecoverPhoto]);

  useEffect(() => {
    const readPermissions = (): void => void listDeniedPhotoSources().then(setDeniedSources);
    readPermissions();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') readPermissions();
    });
    return () => subscription.remove();
  }, [listDeniedPhotoSources]);

  return {
    status: importAction.status,
    deniedSources,
    addPhoto: (source) => importAction.run(() => pickPhotoUri(source)),
  };
}
