import type { Catch } from '../logbook';

const ORIGIN_BY_ADIPOSE_CLIPPED = { yes: 'hatchery', no: 'wild', unknown: undefined } as const;

/** Returns `origin`, or else the origin that `enhanced.adiposeClipped` implies. */
export function getCatchOrigin({
  origin,
  enhanced,
}: Pick<Catch, 'origin' | 'enhanced'>): Catch['origin'] {
  return origin ?? ORIGIN_BY_ADIPOSE_CLIPPED[enhanced?.adiposeClipped ?? 'unknown'];
}
