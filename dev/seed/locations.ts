import type { TripPlan } from './buildLogbook';

type TripLocation = Pick<TripPlan, 'areaId' | 'subareaId' | 'position'>;

function defineLocation(areaId: string, subareaId: string, lat: number, lon: number): TripLocation {
  return { areaId, subareaId, position: { lat, lon } };
}

export const FIVE_FINGER = defineLocation('17', '17-12', 49.236, -123.91);
export const DEPARTURE_BAY = defineLocation('17', '17-13', 49.203, -123.958);
export const KITTY_COLEMAN = defineLocation('14', '14-13', 49.8, -124.93);
export const BIG_BANK = defineLocation('123', '123-8', 48.68, -125.8);
