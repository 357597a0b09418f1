import { contentSourceSchema, placeSchema, type Content } from '@saltchuck/domain';
import { z } from 'zod';

import { ContentFiles } from './content/ContentFiles';
import { loadAggregateLimits } from './content/loadAggregateLimits';
import { loadAreas } from './content/loadAreas';
import { loadClosures } from './content/loadClosures';
import { loadRegulations } from './content/loadRegulations';
import { loadSpecies } from './content/loadSpecies';
import { loadStamps } from './content/loadStamps';
import { assertNoErrors, InputError } from './input/InputError';

export interface Release {
  content: Content;
  /** WebP bytes by image URL. */
  images: Map<string, Buffer>;
}

/**
 * Reads and validates a release. A file in a later directory replaces the same file in an earlier
 * one. Rejects with an `InputError` that lists every error by file, row, column and value.
 */
export async function loadRelease(directories: string[]): Promise<Release> {
  const files = new ContentFiles(directories);
  const updatedAt = new Date().toISOString();

  const areas = loadAreas(files, updatedAt);
  const species = loadSpecies(files);
  // With an area or species missing, correct CSV rows would be reported for unknown ids.
  assertNoErrors(files.errors);

  const source = files.readJson('source.json', contentSourceSchema);
  const places = files.readJson('places.json', z.array(placeSchema));
  const stamps = loadStamps(files);
  const regulations = loadRegulations(files, areas, species);
  const aggregateLimits = loadAggregateLimits(files, areas, species);
  const closures = loadClosures(files, areas, species);
  if (!source || !places || files.errors.length > 0) throw new InputError(files.errors);

  return {
    content: {
      updatedAt,
      source,
      areas,
      places,
      species,
      stamps,
      regulations,
      aggregateLimits,
      closures,
    },
    images: files.images,
  };
}

/** `loadRelease` without the image bytes. */
export async function loadContent(directories: string[]): Promise<Content> {
  return (await loadRelease(directories)).content;
}
