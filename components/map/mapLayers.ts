import type { Closure } from '@saltchuck/domain';

import type { ColorName } from '@/constants/theme';

/** In drawing order, so that polygon closures lie above those of whole subareas. */
export const MAP_LAYERS = [
  'selectedSubarea',
  'subareaContamination',
  'subareaClosure',
  'contamination',
  'conservation',
  'closure',
] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

interface LayerStyle {
  color: ColorName;
  fillOpacity: number;
  hasOutline: boolean;
  /** A square tile of `size` points with one stroked path. */
  pattern?: { size: number; path: string; strokeWidth: number; opacity: number };
}

/** Whole subareas have no outline, because their inland edges are not legal boundaries. */
export const LAYER_STYLES: Record<MapLayer, LayerStyle> = {
  selectedSubarea: { color: 'primary', fillOpacity: 0.13, hasOutline: false },
  subareaContamination: {
    color: 'warning',
    fillOpacity: 0,
    hasOutline: false,
    pattern: { size: 8, path: 'M2 2h.01M6 6h.01', strokeWidth: 1, opacity: 0.5 },
  },
  subareaClosure: {
    color: 'danger',
    fillOpacity: 0.05,
    hasOutline: false,
    pattern: { size: 8, path: 'M0 8L8 0', strokeWidth: 0.6, opacity: 0.5 },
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
    fillOpacity: 0.22,
    hasOutline: true,
    pattern: { size: 4, path: 'M0 4L4 0M-1 1L1 -1M3 5L5 3', strokeWidth: 0.9, opacity: 0.8 },
  },
};

export function getClosureLayer({ type, category, polygon }: Closure): MapLayer {
  if (!polygon) return type === 'closure' ? 'subareaClosure' : 'subareaContamination';
  return category === 'rockfishConservation' ? 'conservation' : type;
}
