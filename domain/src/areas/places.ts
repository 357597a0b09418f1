import CheapRuler from 'cheap-ruler';
import { minBy } from 'es-toolkit/array';

import type { Position } from '../common';
import type { Content, Place } from '../content';

export interface NearestPlace {
  place: Place;
  distanceKm: number;
}

/** Returns `undefined` only when `content` has no places. */
export function findNearestPlace(content: Content, position: Position): NearestPlace | undefined {
  const ruler = new CheapRuler(position.lat);
  const candidates = content.places.map((place) => ({
    place,
    distanceKm: ruler.distance([position.lon, position.lat], [place.lon, place.lat]),
  }));
  return minBy(candidates, ({ distanceKm }) => distanceKm);
}
