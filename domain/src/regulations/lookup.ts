import { groupBy } from 'es-toolkit/array';

import type { IsoDate } from '../common';
import { memoizeByIdentity } from '../common/memoize';
import type { Content, Regulation } from '../content';
import type { FishingLocation } from '../logbook';

export interface SpeciesLocation extends FishingLocation {
  speciesId: string;
}

export interface RegulationQuery extends SpeciesLocation {
  date: IsoDate;
}

function getIndexKey({ areaId, speciesId }: SpeciesLocation): string {
  return `${areaId}/${speciesId}`;
}

const getRegulationIndex = memoizeByIdentity((content: Content) =>
  groupBy(content.regulations, getIndexKey),
);

/** Returns the rows of every date. Without `subareaId`, returns those of every subarea. */
export function findRegulationsOfAnyDate(content: Content, query: SpeciesLocation): Regulation[] {
  const { subareaId } = query;
  return (getRegulationIndex(content)[getIndexKey(query)] ?? []).filter(
    ({ subareaIds }) => !subareaId || !subareaIds || subareaIds.includes(subareaId),
  );
}

/** Returns the rows in force: at most one for a subarea, and every variant without `subareaId`. */
export function findRegulations(content: Content, query: RegulationQuery): Regulation[] {
  const { date } = query;
  return findRegulationsOfAnyDate(content, query).filter(
    ({ openFrom = date, openTo = date }) => openFrom <= date && date <= openTo,
  );
}
