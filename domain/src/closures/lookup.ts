import { groupBy, sortBy } from 'es-toolkit/array';

import { detectArea } from '../areas';
import type { IsoDate, Position } from '../common';
import { memoizeByIdentity } from '../common/memoize';
import type { Closure, Content } from '../content';
import type { FishingLocation } from '../logbook';
import { getClosureCoverage, isClosureActive } from './coverage';

export interface LocationQuery extends FishingLocation {
  date: IsoDate;
}

export interface LocationClosures {
  current: Closure[];
  /** Earliest start first. */
  upcoming: Closure[];
}

const getClosuresByAreaId = memoizeByIdentity((content: Content) =>
  groupBy(content.closures, ({ areaId }) => areaId),
);

/** Returns the closures and contamination areas that cover all or part of an area or subarea. */
export function findClosures(content: Content, query: LocationQuery): LocationClosures {
  const closures = (getClosuresByAreaId(content)[query.areaId] ?? []).filter(
    (closure) => getClosureCoverage(content, closure, query) !== 'outside',
  );
  const upcoming = closures.filter(({ start }) => start > query.date);
  return {
    current: closures.filter((closure) => isClosureActive(closure, query.date)),
    upcoming: sortBy(upcoming, ['start']),
  };
}

/** Returns the subarea of `insidePosition`, or the closure's only subarea, or else its area. */
export function getClosureLocation(
  content: Content,
  { areaId, subareaIds }: Closure,
  insidePosition?: Position,
): FishingLocation {
  const detectedLocation = insidePosition && detectArea(content, insidePosition);
  return (
    detectedLocation ?? { areaId, subareaId: subareaIds?.length === 1 ? subareaIds[0] : undefined }
  );
}
