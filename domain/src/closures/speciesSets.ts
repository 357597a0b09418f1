import { difference, isSubset } from 'es-toolkit/array';

import type { Content, Species } from '../content';

/** A set precedes its subsets, so that the largest match wins. */
const SPECIES_SETS = [
  ['all', () => true],
  ['finfish', ({ group }) => group !== 'shellfish'],
  ['salmon', ({ group }) => group === 'salmon'],
  ['groundfish', ({ group }) => group === 'groundfish'],
  ['rockfish', ({ id }) => id.endsWith('-rockfish')],
  ['shellfish', ({ group }) => group === 'shellfish'],
  ['crab', ({ id }) => id.endsWith('-crab')],
  ['bivalves', ({ isBivalve }) => isBivalve],
] as const satisfies [string, (species: Species) => boolean][];

type SpeciesSetName = (typeof SPECIES_SETS)[number][0];

export interface CollapsedSpecies {
  setNames: SpeciesSetName[];
  /** The ids that belong to none of `setNames`. */
  remainingIds: string[];
}

/** Replaces each set of two or more species that `speciesIds` contains entirely with its name. */
export function collapseSpecies(content: Content, speciesIds: readonly string[]): CollapsedSpecies {
  const setNames: SpeciesSetName[] = [];
  let remainingIds = [...speciesIds];
  for (const [name, isMember] of SPECIES_SETS) {
    const memberIds = content.species.filter(isMember).map(({ id }) => id);
    if (memberIds.length > 1 && isSubset(remainingIds, memberIds)) {
      setNames.push(name);
      remainingIds = difference(remainingIds, memberIds);
    }
  }
  return { setNames, remainingIds };
}
