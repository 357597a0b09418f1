import { groupBy, sortBy } from 'es-toolkit/array';

import type { IsoDate } from '../common';
import { memoizeByIdentity } from '../common/memoize';
import type { Closure, Content } from '../content';
import type { FishingLocation } from '../logbook';
import { getClosureCoverage, isClosureActive } from './coverage';

export interface LocationClosures {
  current: Closure[];
  /** Earliest start first. */
  upcoming: Closure[];
}

const getClosuresByAreaId = memoizeByIdentity((content: Content) =>
  groupBy(content.closures, ({ areaId }) => areaId),
);

/** Returns the closures and contamination areas that cover all or part of an area or subarea. */
export function findClosures(
  content: Content,
  query: FishingLocation & { date: IsoDate },
): LocationClosures {
  const closures = (getClosuresByAreaId(content)[query.areaId] ?? []).filter(
    (closure) => getClosureCoverage(content, closure, query) !== 'outside',
  );
  const upcoming = closures.filter(({ start }) => start > query.date);
  return {
    current: closures.filter((closure) => isClosureActive(closure, query.date)),
    upcoming: sortBy(upcoming, ['start']),
  };
}
