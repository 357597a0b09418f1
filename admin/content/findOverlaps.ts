import type { Area, IsoDate, Regulation } from '@saltchuck/domain';
import { groupBy, sortBy } from 'es-toolkit/array';

interface Overlap<Entry> {
  entries: [Entry, Entry];
  /** A subarea, or an undivided area, that both entries cover. */
  locationId: string;
}

const getStartDate = ({ openFrom }: Regulation): IsoDate => openFrom ?? '0000-01-01';
const getEndDate = ({ openTo }: Regulation): IsoDate => openTo ?? '9999-12-31';

/**
 * Finds the entries whose regulations share a species, location and date. A sweep in date order
 * compares each entry only with the latest-ending one before it, so the cost is not quadratic.
 */
export function findOverlaps<Entry extends { regulation: Regulation }>(
  entries: Entry[],
  areas: Area[],
): Overlap<Entry>[] {
  const subareaIdsByAreaId = new Map(
    areas
      .filter(({ subareas }) => subareas.length > 0)
      .map((area) => [area.id, area.subareas.map(({ id }) => id)]),
  );
  const groups = groupBy(
    entries,
    ({ regulation }) => `${regulation.speciesId} ${regulation.areaId}`,
  );
  const overlaps: Overlap<Entry>[] = [];

  for (const group of Object.values(groups)) {
    const latestByLocationId = new Map<string, Entry>();
    for (const entry of sortBy(group, [({ regulation }) => getStartDate(regulation)])) {
      const { areaId, subareaIds } = entry.regulation;
      for (const locationId of subareaIds ?? subareaIdsByAreaId.get(areaId) ?? [areaId]) {
        const latest = latestByLocationId.get(locationId);
        if (latest && getStartDate(entry.regulation) <= getEndDate(latest.regulation)) {
          overlaps.push({ entries: [latest, entry], locationId });
        }
        if (!latest || getEndDate(entry.regulation) > getEndDate(latest.regulation)) {
          latestByLocationId.set(locationId, entry);
        }
      }
    }
  }
  return overlaps;
}
