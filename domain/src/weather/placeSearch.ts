import { sortBy } from 'es-toolkit/array';

import { normalizeName } from '../common';
import type { Place } from '../content';

/** Returns the places whose name contains `text`: prefix matches first, then alphabetically. */
export function searchPlaces(places: readonly Place[], text: string): Place[] {
  const query = normalizeName(text);
  return sortBy(
    places.filter(({ name }) => normalizeName(name).includes(query)),
    [({ name }) => !normalizeName(name).startsWith(query), 'name'],
  );
}
