import {
  getFisheryDate,
  type Closure,
  type FishingLocation,
  type IsoDate,
} from '@saltchuck/domain';
import { router } from 'expo-router';

/** Without `date`, a screen shows today's rules. */
type AreaParams = FishingLocation & { date?: IsoDate; closureId?: string; speciesId?: string };

/** Omits today's date, so that a screen left open does not keep yesterday's closures. */
function pushAreaRoute(
  pathname: `/area/[areaId]${'' | '/map' | '/closure'}`,
  { date, ...params }: AreaParams,
): void {
  const isToday = date === getFisheryDate(new Date());
  router.push({ pathname, params: { ...params, date: isToday ? undefined : date } });
}

export function openArea(params: AreaParams): void {
  pushAreaRoute('/area/[areaId]', params);
}

export function openMap(params: AreaParams): void {
  pushAreaRoute('/area/[areaId]/map', params);
}

export function openClosure({ areaId, id }: Closure, date?: IsoDate): void {
  pushAreaRoute('/area/[areaId]/closure', { areaId, closureId: id, date });
}
