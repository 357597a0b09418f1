import { normalizeName, SPECIES_GROUPS, type Species } from '@saltchuck/domain';

import { listCell, rejectValue, type CellSchema } from '../input/cells';

/** Parses a list of species ids, group names, `bivalves` or `all` into ids in display order. */
export function createSpeciesCell(species: Species[]): CellSchema<string[]> {
  const speciesByName = new Map<string, Species[]>([
    ['all', species],
    ['bivalves', species.filter(({ isBivalve }) => isBivalve)],
  ]);
  for (const name of SPECIES_GROUPS)
    speciesByName.set(
      name,
      species.filter(({ group }) => group === name),
    );
  for (const entry of species) speciesByName.set(normalizeName(entry.id), [entry]);

  return listCell.transform((items, context) => {
    // A space is part of a name in `Dungeness crab`, and a separator in `chinook coho`.
    const names = items.flatMap((item) =>
      speciesByName.has(normalizeName(item)) ? item : item.split(' '),
    );
    const selectedSpecies = names.flatMap(
      (name) =>
        speciesByName.get(normalizeName(name)) ??
        rejectValue(context, `Unknown species or group "${name}".`),
    );
    return species.filter((entry) => selectedSpecies.includes(entry)).map(({ id }) => id);
  });
}
