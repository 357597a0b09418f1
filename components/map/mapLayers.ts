import type { Closure } from '@saltchuck/domain';

import type { ColorName } from '@/constants/theme';

/** In drawing order. These are clipped to the water, because subarea polygons extend far inland. */
export const SUBAREA_LAYERS = [
  'selectedSubarea',
  'subareaContamination',
  'subareaClosure',
] as const;
/** In drawing order, above `SUBAREA_LAYERS`. */
export const POLYGON_LAYERS = ['contamination', 'conservation', 'closure'] as const;
export type MapLayer = (typeof SUBAREA_LAYERS | typeof POLYGON_LAYERS)[number];

interface LayerStyle {
  color: ColorName;
  /** By default `color`. */
  fillColor?: ColorName;
  fillOpacity: number;
  hasOutline: boolean;
  /** A square tile of `size` points with one stroked path. */
  pattern?: { size: number; path: string; strokeWidth: number; opacity: number };
}

/** Every layer has a fill, because a small subarea can fit between the marks of a pattern. */
export const LAYER_STYLES: Record<MapLayer, LayerStyle> = {
  selectedSubarea: { color: 'primary', fillOpacity: 0.16, hasOutline: false },
  subareaContamination: {
    color: 'warning',
    fillOpacity: 0.03,
    hasOutline: false,
    pattern: { size: 6, path: 'M1.5 1.5h.01M4.5 4.5h.01', strokeWidth: 0.8, opacity: 0.6 },
  },
  subareaClosure: {
    color: 'danger',
    fillColor: 'expiredFill',
    fillOpacity: 0.45,
    hasOutline: true,
    pattern: { size: 6, path: 'M0 6L6 0', strokeWidth: 0.6, opacity: 0.6 },
  },
  contamination: { color: 'warning', fillOpacity: 0.55, hasOutline: true },
  conservation: {
    color: 'conservation',
    fillOpacity: 0.2,
    hasOutline: true,
    pattern: { size: 4, path: 'M0 0L4 4M0 4L4 0', strokeWidth: 0.4, opacity: 0.7 },
  },
  closure: {
    color: 'danger',
    fillColor: 'expiredFill',
    fillOpacity: 0.45,
    hasOutline: true,
    pattern: { size: 4, path: 'M0 4L4 0M-1 1L1 -1M3 5L5 3', strokeWidth: 0.9, opacity: 0.8 },
  },
};

export function getClosureLayer({ type, category, polygon }: Closure): MapLayer {
  if (!polygon) return type === 'closure' ? 'subareaClosure' : 'subareaContamination';
  return category === 'rockfishConservation' ? 'conservation' : type;
}
