export {
  countKeptTowardLimit,
  findAggregateLimits,
  findEffectiveLimits,
  getLimitSubareaIds,
} from './aggregateLimits';
export { listKeptCatches, type KeptCatch } from './keptCatches';
export { findRegulations, type RegulationQuery } from './lookup';
export { getEffectiveStatus } from './status';
export type { RegulationTerms, RuleVariant, SpeciesRule, SpeciesStatus } from './status';
export {
  findOpenRule,
  getSpeciesSummary,
  type SpeciesSummary,
  type SpeciesSummaryType,
} from './summary';
export { findNextChange, getSeasonTimeline, type SeasonSegment } from './timeline';
