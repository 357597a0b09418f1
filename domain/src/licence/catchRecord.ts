import { orderBy } from 'es-toolkit/array';

import { getSeason, getSeasonRange, type IsoDate } from '../common';
import { findSpecies, type AggregateLimit, type Content } from '../content';
import type { Catch, Trip } from '../logbook';
import { countKeptTowardLimit } from '../regulations/aggregateLimits';
import { listKeptCatches, sumKeptCatches, type KeptCatch } from '../regulations/keptCatches';
import type { Licence } from './schemas';

export interface SeasonTotal {
  /** The species name, or the limit's label when no single species identifies the limit. */
  label: string;
  keptCount: number;
  /** Absent when no season limit applies. */
  limit?: AggregateLimit;
}

export interface LicenceCatchRecord {
  totals: SeasonTotal[];
  /** Newest first. */
  keptCatches: KeptCatch[];
}

interface CatchRecordInput {
  content: Content;
  licence: Licence;
  trips: readonly Trip[];
  catches: readonly Catch[];
  today: IsoDate;
}

function getShortLabel(content: Content, limit: AggregateLimit, limits: AggregateLimit[]): string {
  const [speciesId, ...otherSpeciesIds] = limit.speciesIds;
  if (speciesId === undefined || otherSpeciesIds.length > 0) return limit.label;
  const limitCount = limits.filter(({ speciesIds }) => speciesIds.includes(speciesId)).length;
  const species = findSpecies(content, speciesId);
  return species && limitCount === 1 ? species.shortName : limit.label;
}

/**
 * Returns the catches of the licence's season that must be recorded on it, with one total per
 * season limit and one per remaining species. `content` holds only the limits of `today`'s season.
 */
export function getLicenceCatchRecord({
  content,
  licence: { userId, stampSeason },
  trips,
  catches,
  today,
}: CatchRecordInput): LicenceCatchRecord {
  const recordedSpecies = content.species.filter((species) => species.requiresLicenceRecord);
  const limits =
    stampSeason === getSeason(today)
      ? content.aggregateLimits.filter((limit) => limit.period === 'season')
      : [];
  const limitedSpeciesIds = limits.flatMap((limit) => limit.speciesIds);
  const speciesIds = new Set([...recordedSpecies.map(({ id }) => id), ...limitedSpeciesIds]);
  const keptCatches = listKeptCatches({
    trips,
    catches,
    userId,
    ...getSeasonRange(stampSeason),
  }).filter(({ trip, catchRecord }) => !trip.guided && speciesIds.has(catchRecord.speciesId));

  const limitTotals = limits.map((limit) => ({
    label: getShortLabel(content, limit, limits),
    keptCount: countKeptTowardLimit(limit, keptCatches, today),
    limit,
  }));
  const speciesTotals = recordedSpecies
    .filter(({ id }) => !limitedSpeciesIds.includes(id))
    .map(({ id, shortName }) => ({
      label: shortName,
      keptCount: sumKeptCatches(
        keptCatches.filter(({ catchRecord }) => catchRecord.speciesId === id),
      ),
    }));

  return {
    totals: [...limitTotals, ...speciesTotals],
    keptCatches: orderBy(
      keptCatches,
      [({ trip }) => trip.date, ({ catchRecord }) => catchRecord.time],
      ['desc'],
    ),
  };
}
