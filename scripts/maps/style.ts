import { colors } from '@/constants/theme';

/** Width of every map in points. All lengths in the renderer are in points unless named otherwise. */
export const MAP_WIDTH = 450;

export const COLORS = {
  water: '#081525',
  land: '#1B2C46',
  coastline: '#3D5678',
  areaFill: '#0A3A44',
  areaCoastline: '#2B7780',
  areaBoundary: '#00D4AA',
  subareaLine: '#3AA89C',
  neighbourBoundary: '#2A4260',
  subareaText: '#8FE3D2',
  neighbourText: '#7A9BB5',
  waterText: '#7FA9C6',
  primaryText: '#EFF6FF',
  secondaryText: '#C6D6E6',
  landText: '#9DB7CC',
  regionText: '#7A9BB5',
  thumbnailLand: '#263B5A',
  thumbnailAreaFill: colors.mapThumbnailWater,
} as const;
