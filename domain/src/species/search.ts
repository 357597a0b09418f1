import { uniqBy } from 'es-toolkit/array';

import { normalizeName } from '../common';
import type { Species } from '../content';

export interface SpeciesSearchResult {
  species: Species;
  /** The local name that matched, when it matched better than the species' own names. */
  alias?: string;
}

const PLURAL_PATTERN = /^(.{3,})s$/;

function listSearchEntries(species: Species): { name: string; result: SpeciesSearchResult }[] {
  const ownNames = [species.shortName, species.commonName, species.scientificName];
  return [
    ...ownNames.map((name) => ({ name: normalizeName(name), result: { species } })),
    ...species.aliases.map((alias) => ({ name: normalizeName(alias), result: { species, alias } })),
  ];
}

/** Matches "king salmon", whose words occur in different names of `species`. */
function containsEveryWord(species: Species, text: string): boolean {
  const entries = listSearchEntries(species);
  return text
    .split(/\s+/)
    .every((word) => entries.some(({ name }) => name.includes(normalizeName(word))));
}

/** Returns at most one result per species, best match first. Blank `text` matches every species. */
export function searchSpecies(candidates: readonly Species[], text: string): SpeciesSearchResult[] {
  const query = normalizeName(text);
  if (query === '') return candidates.map((species) => ({ species }));

  const stem = query.replace(PLURAL_PATTERN, '$1');
  const entries = candidates.flatMap(listSearchEntries);
  const rankedResults = [
    ...entries.filter(({ name }) => name === query),
    ...entries.filter(({ name }) => name.startsWith(stem)),
    ...entries.filter(({ name, result }) => !result.alias && name.includes(stem)),
    ...entries.filter(({ name }) => name.includes(stem)),
  ].map(({ result }) => result);
  const wordResults = candidates
    .filter((species) => containsEveryWord(species, text))
    .map((species) => ({ species }));
  return uniqBy([...rankedResults, ...wordResults], ({ species }) => species.id);
}
