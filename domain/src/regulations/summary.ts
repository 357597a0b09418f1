import { getCombinedCoverage } from '../closures';
import type { Closure, Content } from '../content';
import type { FishingLocation } from '../logbook';
import type { RegulationQuery } from './lookup';
import {
  findSpeciesClosures,
  getSpeciesStatus,
  listSubareaRules,
  type SpeciesStatus,
} from './status';

export type SpeciesSummaryType =
  'open' | 'nonRetention' | 'closed' | 'closedInParts' | 'contaminated' | 'varies' | 'noRule';

type OpenRule = Extract<SpeciesStatus, { type: 'open' }>;

export interface SpeciesSummary {
  type: SpeciesSummaryType;
  /** The status by regulations alone, which can be `open` under a closure. */
  status: SpeciesStatus;
  /** The species' active closures and contamination areas in all or part of the location. */
  closures: Closure[];
}

function getSummaryType(
  content: Content,
  query: RegulationQuery,
  status: SpeciesStatus,
  closures: Closure[],
): SpeciesSummaryType {
  const isCoveredBy = (candidates: Closure[], location: FishingLocation): boolean =>
    getCombinedCoverage(content, candidates, location).coverage === 'covered';

  const contaminationAreas = closures.filter(({ type }) => type === 'contamination');
  if (isCoveredBy(contaminationAreas, query)) return 'contaminated';
  if (status.type === 'outOfSeason') return 'closed';

  const isClosedEverywhere = listSubareaRules(content, query).every(
    ({ subareaId, rule }) =>
      rule.type === 'closed' ||
      rule.type === 'outOfSeason' ||
      isCoveredBy(closures, { areaId: query.areaId, subareaId }),
  );
  if (isClosedEverywhere) return 'closed';
  // `closedInParts` implies that the rest is open, so it replaces no other status.
  return status.type === 'open' && closures.length > 0 ? 'closedInParts' : status.type;
}

/** Returns the rule whose limits apply wherever no closure does; `undefined` without a single one. */
export function findOpenRule({ type, status }: SpeciesSummary): OpenRule | undefined {
  return status.type === 'open' && (type === 'open' || type === 'closedInParts')
    ? status
    : undefined;
}

/** Combines regulations with closures. `open` means open in every part of the location. */
export function getSpeciesSummary(content: Content, query: RegulationQuery): SpeciesSummary {
  const status = getSpeciesStatus(content, query);
  const closures = findSpeciesClosures(content, query);
  return { type: getSummaryType(content, query, status, closures), status, closures };
}
