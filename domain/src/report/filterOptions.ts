import { getSeason } from '../common';
import type { ReportFilters, ReportLogbook } from './catchReport';

export type ReportFilterOptions = Record<keyof ReportFilters, string[]>;

/** Lists the values that occur in the logbook: seasons newest first, areas by number. */
export function listReportFilterOptions({
  trips,
  catchesByTripId,
}: ReportLogbook): ReportFilterOptions {
  const seasons = new Set<string>();
  const areaIds = new Set<string>();
  const speciesIds = new Set<string>();

  for (const trip of trips) {
    seasons.add(getSeason(trip.date));
    areaIds.add(trip.areaId);
    for (const { areaId, speciesId } of catchesByTripId[trip.id] ?? []) {
      if (areaId) areaIds.add(areaId);
      speciesIds.add(speciesId);
    }
  }

  return {
    season: [...seasons].sort().reverse(),
    areaId: [...areaIds].sort((first, second) => Number(first) - Number(second)),
    speciesId: [...speciesIds].sort(),
  };
}
