const COMPASS_DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** Returns the nearest of 8 compass points. `degrees` is clockwise from north and may be negative. */
export function getCompassDirection(degrees: number): CompassDirection {
  const normalizedDegrees = ((degrees % 360) + 360) % 360;
  // From 337.5 degrees on, the index rounds past the last direction.
  return COMPASS_DIRECTIONS[Math.round(normalizedDegrees / 45)] ?? 'north';
}
