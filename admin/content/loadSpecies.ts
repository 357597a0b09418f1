import { speciesSchema, type Species } from '@saltchuck/domain';
import { sortBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';

import type { ContentFiles } from './ContentFiles';

export function loadSpecies(files: ContentFiles): Species[] {
  const speciesIds = files.listBaseNames('species', '.json');
  if (speciesIds.length === 0) {
    files.errors.push(`${files.resolvePath('species')}: Expected at least one <id>.json file.`);
  }

  const fileSchema = speciesSchema.omit({ photoUrl: true }).extend({
    sortIndex: z.number(),
    similarSpeciesIds: z.array(z.enum(speciesIds, 'Unknown species id.')),
  });
  const species = speciesIds.flatMap((id) => {
    const page = files.readJson(`species/${id}.json`, fileSchema.extend({ id: z.literal(id) }));
    const photo = files.readImage(`species/${id}.webp`, `species-${id}`);
    return page && photo ? { ...page, photoUrl: photo.url } : [];
  });
  return sortBy(species, ['sortIndex']).map((entry) => omit(entry, ['sortIndex']));
}
