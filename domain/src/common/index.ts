export {
  addDays,
  countDaysBetween,
  DAY_MS,
  getFisheryDate,
  getFisheryInstant,
  getFisheryTime,
  HOUR_MS,
  isoDateSchema,
  isoInstantSchema,
  MINUTE_MS,
  type ClockTime,
  type IsoDate,
  type IsoInstant,
} from './dates';
export {
  boundsSchema,
  latitudeSchema,
  longitudeSchema,
  polygonGeometrySchema,
  positionSchema,
  type Bounds,
  type PolygonGeometry,
  type Position,
  type PositionFix,
} from './geometry';
export { memoizeByIdentity } from './memoize';
export { getSeason, getSeasonRange, seasonSchema, type Season } from './seasons';
export { normalizeIdentifier, normalizeName, parseDecimal } from './text';
