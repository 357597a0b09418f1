import { partition, uniq, uniqBy } from 'es-toolkit/array';

import { getClosureCoverage, getCombinedCoverage, isClosureActive } from '../closures';
import type { Position } from '../common';
import { findSpecies, type Closure, type Content } from '../content';
import { OTHER_SPECIES_ID } from '../logbook';
import type { RegulationQuery } from '../regulations';
import type { CatchNotice } from './types';

/** A closure of every species in the list also closes the species that are not in it. */
function appliesToSpecies(content: Content, { speciesIds }: Closure, speciesId: string): boolean {
  if (speciesId !== OTHER_SPECIES_ID) return speciesIds.includes(speciesId);
  return content.species.every(({ id }) => speciesIds.includes(id));
}

/** Splits the active closures of `type` at the catch into those for its species and the rest. */
function partitionClosures(
  content: Content,
  type: Closure['type'],
  query: RegulationQuery,
  pin: Position | undefined,
): [Closure[], Closure[]] {
  // Every area is searched, because a pin near a border can be in a neighbour's polygon.
  const closures = content.closures.filter(
    (closure) =>
      closure.type === type &&
      isClosureActive(closure, query.date) &&
      getClosureCoverage(content, closure, query, pin) !== 'outside',
  );
  return partition(
    uniqBy(closures, ({ id }) => id),
    (closure) => appliesToSpecies(content, closure, query.speciesId),
  );
}

export function checkClosures(
  content: Content,
  query: RegulationQuery,
  pin: Position | undefined,
): CatchNotice | undefined {
  const [speciesClosures] = partitionClosures(content, 'closure', query, pin);
  const { coverage, closures } = getCombinedCoverage(content, speciesClosures, query, pin);
  if (coverage === 'outside') return undefined;
  return coverage === 'covered'
    ? { type: 'closure', severity: 'danger', closures }
    : { type: 'partialClosure', severity: 'warning', closures };
}

export function checkContamination(
  content: Content,
  query: RegulationQuery,
  pin: Position | undefined,
): CatchNotice | undefined {
  const [speciesClosures, otherClosures] = partitionClosures(content, 'contamination', query, pin);
  const isSpeciesListed = speciesClosures.length > 0;
  const isShellfish = findSpecies(content, query.speciesId)?.group === 'shellfish';
  if (!isSpeciesListed && !isShellfish) return undefined;

  const candidates = isSpeciesListed ? speciesClosures : otherClosures;
  const { coverage, closures } = getCombinedCoverage(content, candidates, query, pin);
  if (coverage === 'outside') return undefined;
  const isCovered = coverage === 'covered';
  return {
    type: 'contamination',
    severity: isCovered && isSpeciesListed ? 'danger' : 'warning',
    isCovered,
    isSpeciesListed,
    closures,
    affectedSpeciesIds: uniq(closures.flatMap(({ speciesIds }) => speciesIds)),
  };
}
