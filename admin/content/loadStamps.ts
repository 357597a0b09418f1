import { seasonSchema, type StampArtwork } from '@saltchuck/domain';

import type { ContentFiles } from './ContentFiles';

export function loadStamps(files: ContentFiles): StampArtwork[] {
  return files.listBaseNames('stamps', '.webp').flatMap((season) => {
    const fileName = `stamps/${season}.webp`;
    if (!seasonSchema.safeParse(season).success) {
      files.errors.push(
        `${files.resolvePath(fileName)}: Expected a season as the file name, such as 2026-27.webp.`,
      );
      return [];
    }
    const image = files.readImage(fileName, `stamp-${season}`);
    return image ? { season, imageUrl: image.url } : [];
  });
}
