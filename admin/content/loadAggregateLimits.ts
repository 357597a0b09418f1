import {
  aggregateLimitSchema,
  type AggregateLimit,
  type Area,
  type Species,
} from '@saltchuck/domain';
import { z } from 'zod';

import { createEnumCell, integerCell, requiredTextCell } from '../input/cells';
import { createAreasCell } from './areasCell';
import type { ContentFiles } from './ContentFiles';
import { createSpeciesCell } from './speciesCell';

export function loadAggregateLimits(
  files: ContentFiles,
  areas: Area[],
  species: Species[],
): AggregateLimit[] {
  const rowSchema = z.object({
    label: requiredTextCell,
    species: createSpeciesCell(species),
    areas: createAreasCell(areas),
    period: createEnumCell(aggregateLimitSchema.shape.period.options),
    max_count: integerCell,
  });
  return files.readCsv('aggregate-limits.csv', rowSchema).map(({ values }) => ({
    label: values.label,
    speciesIds: values.species,
    areaIds: values.areas.filter(({ subareaIds }) => !subareaIds).map(({ areaId }) => areaId),
    subareaIds: values.areas.flatMap(({ subareaIds }) => subareaIds ?? []),
    period: values.period,
    maxCount: values.max_count,
  }));
}
