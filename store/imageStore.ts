import type { Content } from '@saltchuck/domain';
import { limitAsync } from 'es-toolkit/promise';
import { createStore, type StoreApi } from 'zustand';

import { deduplicateCalls } from './deduplicateCalls';
import type { StoreContext } from './storeContext';

const IMAGE_DIRECTORY = 'images';
const MAX_CONCURRENT_DOWNLOADS = 3;

interface SavedImage {
  imageUrl: string;
  uri: string;
}

export interface ImageState {
  /** By `getImageName`, so that an older version stays on screen until its successor is saved. */
  savedImageByName: Record<string, SavedImage>;
  load: () => Promise<void>;
  /** Downloads the image unless it is saved. Resolves to false when the download fails. */
  saveImage: (imageUrl: string) => Promise<boolean>;
  /** Saves the stamps, species and thumbnails of `content`, and updates the saved maps. */
  updateSavedImages: (content: Content) => Promise<void>;
}

/** Returns `imageUrl` without its content hash and extension. */
export function getImageName(imageUrl: string): string {
  return imageUrl.slice(0, imageUrl.indexOf('.'));
}

export function createImageStore({ services, files, signal }: StoreContext): StoreApi<ImageState> {
  return createStore<ImageState>((set, get) => {
    const findSavedImage = (imageUrl: string): SavedImage | undefined =>
      get().savedImageByName[getImageName(imageUrl)];

    const downloadImage = limitAsync(async (imageUrl: string) => {
      const bytes = await services.backend.downloadImage(imageUrl);
      const previousImage = findSavedImage(imageUrl);
      const uri = await files.writeBytes(`${IMAGE_DIRECTORY}/${imageUrl}`, bytes);
      set({
        savedImageByName: {
          ...get().savedImageByName,
          [getImageName(imageUrl)]: { imageUrl, uri },
        },
      });
      if (previousImage) await files.deleteFile(`${IMAGE_DIRECTORY}/${previousImage.imageUrl}`);
    }, MAX_CONCURRENT_DOWNLOADS);

    return {
      savedImageByName: {},

      async load() {
        const entries = (await files.listFiles(IMAGE_DIRECTORY).catch(() => []))
          .filter(({ name }) => name.endsWith('.webp'))
          .map(({ name, uri }) => [getImageName(name), { imageUrl: name, uri }]);
        set({ savedImageByName: Object.fromEntries(entries) });
      },

      saveImage: deduplicateCalls(async (imageUrl: string) => {
        try {
          if (findSavedImage(imageUrl)?.imageUrl !== imageUrl) await downloadImage(imageUrl);
          return true;
        } catch {
          return false;
        }
      }),

      updateSavedImages: deduplicateCalls(async (content: Content) => {
        const imageUrls = [
          ...content.stamps.map((stamp) => stamp.imageUrl),
          ...content.species.map((species) => species.photoUrl),
          ...content.areas.map((area) => area.mapThumbnailUrl),
          ...content.areas.map((area) => area.mapImageUrl).filter(findSavedImage),
        ];
        // Sequential, which leaves the other download slots to the images on screen.
        for (const imageUrl of imageUrls) {
          if (signal.aborted) return;
          await get().saveImage(imageUrl);
        }
      }),
    };
  });
}
