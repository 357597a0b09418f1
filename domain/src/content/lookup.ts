import { DAY_MS, type IsoInstant } from '../common';
import type { Area, Content, Species } from './schemas';

const MAX_CONTENT_AGE_MS = 7 * DAY_MS;

export function findArea(content: Content, areaId: string): Area | undefined {
  return content.areas.find((area) => area.id === areaId);
}

export function findSpecies(content: Content, speciesId: string): Species | undefined {
  return content.species.find((species) => species.id === speciesId);
}

/** Returns true when the last successful check for a new release is more than 7 days old. */
export function isContentStale(checkedAt: IsoInstant, now: Date): boolean {
  return now.getTime() - Date.parse(checkedAt) > MAX_CONTENT_AGE_MS;
}
