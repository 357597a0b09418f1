import type { MultiPolygon, Polygon } from 'geojson';
import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Position = z.infer<typeof positionSchema>;

/** A position measured by the device, with the radius of its uncertainty. */
export interface PositionFix extends Position {
  accuracyM: number;
}

export const boundsSchema = z.object({
  west: longitudeSchema,
  south: latitudeSchema,
  east: longitudeSchema,
  north: latitudeSchema,
});
export type Bounds = z.infer<typeof boundsSchema>;

function isCoordinatePair(value: unknown): boolean {
  return Array.isArray(value) && Number.isFinite(value[0]) && Number.isFinite(value[1]);
}

// A nested tuple schema would copy every coordinate of every polygon at launch.
const ringSchema = z.custom<number[][]>(
  (value) => Array.isArray(value) && value.length >= 4 && value.every(isCoordinatePair),
  'Expected a linear ring of at least 4 [longitude, latitude] pairs',
);

export type PolygonGeometry = Polygon | MultiPolygon;

export const polygonGeometrySchema: z.ZodType<PolygonGeometry> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: z.array(ringSchema) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(ringSchema)) }),
]);
