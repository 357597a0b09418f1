import type { Closure, FishingLocation, IsoDate } from '@saltchuck/domain';
import { router } from 'expo-router';

/** Without `date`, a screen shows today's rules. */
type AreaParams = FishingLocation & { date?: IsoDate; closureId?: string; speciesId?: string };

export function openArea(params: AreaParams): void {
  router.push({ pathname: '/area/[areaId]', params: { ...params } });
}

export function openMap(params: AreaParams): void {
  router.push({ pathname: '/area/[areaId]/map', params: { ...params } });
}

export function openClosure({ areaId, id }: Closure, date?: IsoDate): void {
  router.push({ pathname: '/area/[areaId]/closure', params: { areaId, closureId: id, date } });
}
