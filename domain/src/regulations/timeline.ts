import { compact, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { addDays, getSeason, getSeasonRange, type IsoDate } from '../common';
import type { Content } from '../content';
import { findRegulationsOfAnyDate, type RegulationQuery } from './lookup';
import { getSpeciesStatus, type SpeciesStatus } from './status';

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

/** Returns the first change of status or terms after `query.date`, in any season. */
export function findNextChange(content: Content, query: RegulationQuery): StatusChange | undefined {
  const currentStatus = getSpeciesStatus(content, query);
  const boundaryDates = findRegulationsOfAnyDate(content, query)
    .flatMap(({ openFrom, openTo }) => compact([openFrom, openTo && addDays(openTo, 1)]))
    .filter((date) => date > query.date);
  for (const date of uniq(boundaryDates).sort()) {
    const status = getSpeciesStatus(content, { ...query, date });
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
  const status = getSpeciesStatus(content, { ...query, date: season.start });
  return listSegmentsFrom({ date: season.start, status });
}
