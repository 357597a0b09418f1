import {
  getSpeciesSummary,
  type LocationQuery,
  type Species,
  type SpeciesSummary,
} from '@saltchuck/domain';
import { useMemo } from 'react';

import { useContent } from './useContent';

export interface SpeciesEntry {
  species: Species;
  summary: SpeciesSummary;
}

/** Returns the status of every species at a location, in display order. */
export function useSpeciesSummaries({ areaId, subareaId, date }: LocationQuery): SpeciesEntry[] {
  const content = useContent();
  return useMemo(
    () =>
      content.species.map((species) => ({
        species,
        summary: getSpeciesSummary(content, { speciesId: species.id, areaId, subareaId, date }),
      })),
    [content, areaId, subareaId, date],
  );
}
