import { compact, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { findClosures } from '../closures';
import { addDays, getSeason, getSeasonRange, type IsoDate } from '../common';
import type { Content } from '../content';
import { findRegulationsOfAnyDate, type RegulationQuery } from './lookup';
import { getEffectiveStatus, type SpeciesStatus } from './status';

export interface StatusChange {
  /** The first date of `status`. */
  date: IsoDate;
  status: SpeciesStatus;
}

/** Both dates are inclusive. */
export interface SeasonSegment {
  start: IsoDate;
  end: IsoDate;
  status: SpeciesStatus;
}

/** Returns the dates after `query.date` on which a row or a closure starts or stops, in order. */
function listBoundaryDates(content: Content, query: RegulationQuery): IsoDate[] {
  const { current, upcoming } = findClosures(content, query);
  const periods = [
    ...findRegulationsOfAnyDate(content, query).map((row) => ({
      start: row.openFrom,
      end: row.openTo,
    })),
    ...[...current, ...upcoming].filter(({ speciesIds }) => speciesIds.includes(query.speciesId)),
  ];
  const dates = periods.flatMap(({ start, end }) => compact([start, end && addDays(end, 1)]));
  return uniq(dates.filter((date) => date > query.date)).sort();
}

/** Returns the first change of the effective status or terms after `query.date`, in any season. */
export function findNextChange(content: Content, query: RegulationQuery): StatusChange | undefined {
  const currentStatus = getEffectiveStatus(content, query);
  for (const date of listBoundaryDates(content, query)) {
    const status = getEffectiveStatus(content, { ...query, date });
    if (!isEqual(status, currentStatus)) return { date, status };
  }
  return undefined;
}

/** Partitions the season of `query.date`, April 1 to March 31, into segments of equal status. */
export function getSeasonTimeline(content: Content, query: RegulationQuery): SeasonSegment[] {
  const season = getSeasonRange(getSeason(query.date));
  const listSegmentsFrom = ({ date: start, status }: StatusChange): SeasonSegment[] => {
    const change = findNextChange(content, { ...query, date: start });
    if (!change || change.date > season.end) return [{ start, end: season.end, status }];
    return [{ start, end: addDays(change.date, -1), status }, ...listSegmentsFrom(change)];
  };
  const status = getEffectiveStatus(content, { ...query, date: season.start });
  return listSegmentsFrom({ date: season.start, status });
}
