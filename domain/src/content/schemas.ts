import { z } from 'zod';

import {
  boundsSchema,
  isoDateSchema,
  polygonGeometrySchema,
  positionSchema,
  seasonSchema,
  type IsoInstant,
} from '../common';

const idSchema = z.string().min(1);
const limitSchema = z.number().nonnegative();

/** `<name>.<content hash>.webp`, relative to the `getContentImage` function. */
export const imageUrlSchema = z.string().regex(/^[a-z0-9-]{1,80}\.[0-9a-f]{16}\.webp$/);

export const SPECIES_GROUPS = ['salmon', 'groundfish', 'shellfish', 'other'] as const;
export type SpeciesGroup = (typeof SPECIES_GROUPS)[number];

const keyMarkSchema = z.object({
  title: z.string(),
  text: z.string(),
  /** Fractions of the picture's width and height. */
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});
export type KeyMark = z.infer<typeof keyMarkSchema>;

export const speciesSchema = z.object({
  id: idSchema,
  commonName: z.string(),
  shortName: z.string(),
  scientificName: z.string(),
  group: z.enum(SPECIES_GROUPS),
  aliases: z.array(z.string()),
  photoUrl: imageUrlSchema,
  idNotes: z.string(),
  keyMarks: z.array(keyMarkSchema),
  measurementNotes: z.string(),
  similarSpeciesIds: z.array(idSchema),
  /** The deciding marks against each similar species, by that species' id. */
  comparisons: z.record(idSchema, z.object({ thisMarks: z.string(), otherMarks: z.string() })),
  isEnhanced: z.boolean(),
  isBivalve: z.boolean(),
  requiresLicenceRecord: z.boolean(),
});
export type Species = z.infer<typeof speciesSchema>;

export const stampArtworkSchema = z.object({ season: seasonSchema, imageUrl: imageUrlSchema });
export type StampArtwork = z.infer<typeof stampArtworkSchema>;

/** A named port or body of water, for search and for choosing a weather location. */
export const placeSchema = positionSchema.extend({ name: z.string().min(1) });
export type Place = z.infer<typeof placeSchema>;

const subareaSchema = z.object({ id: idSchema, polygon: polygonGeometrySchema });

/** The width of every map in the coordinates of `mapWaterPath`. */
export const WATER_PATH_WIDTH = 1350;

export const areaSchema = z.object({
  id: idSchema,
  name: z.string(),
  region: z.string(),
  aliases: z.array(z.string()),
  polygon: polygonGeometrySchema,
  /** Empty for the undivided areas. */
  subareas: z.array(subareaSchema),
  /** A Web Mercator image that covers exactly `mapBounds`. */
  mapImageUrl: imageUrlSchema,
  mapThumbnailUrl: imageUrlSchema,
  mapByteCount: z.int().nonnegative(),
  mapBounds: boundsSchema,
  /** SVG path data around the area's water on its map. The polygons above extend far inland. */
  mapWaterPath: z
    .string()
    .regex(/^(M\d+ \d+l[\d -]+z)+$/)
    .optional(),
});
/** `updatedAt` comes from the manifest, so that an unchanged area keeps its section hash. */
export type Area = z.infer<typeof areaSchema> & { updatedAt: IsoInstant };

export const regulationSchema = z.object({
  id: idSchema,
  areaId: idSchema,
  /** Absent when the row covers the whole area. */
  subareaIds: z.array(idSchema).optional(),
  speciesId: idSchema,
  status: z.enum(['open', 'nonRetention', 'closed']),
  dailyLimit: limitSchema,
  wildDailyLimit: limitSchema.optional(),
  possessionLimit: limitSchema,
  limitUnit: z.enum(['count', 'kg']),
  minSizeCm: z.number().positive().optional(),
  maxSizeCm: z.number().positive().optional(),
  openFrom: isoDateSchema.optional(),
  openTo: isoDateSchema.optional(),
  notes: z.string(),
});
export type Regulation = z.infer<typeof regulationSchema>;

export const aggregateLimitSchema = z.object({
  label: z.string(),
  speciesIds: z.array(idSchema),
  /** The areas that the limit spans entirely. */
  areaIds: z.array(idSchema),
  /** The subareas that it spans in other areas. */
  subareaIds: z.array(idSchema),
  period: z.enum(['day', 'season']),
  maxCount: z.int().nonnegative(),
});
export type AggregateLimit = z.infer<typeof aggregateLimitSchema>;

export const closureSchema = z.object({
  /** Unique within an area. A closure that spans several areas has the same id in each. */
  id: idSchema,
  areaId: idSchema,
  name: z.string(),
  type: z.enum(['closure', 'contamination']),
  category: z.enum(['rockfishConservation', 'killerWhale', 'biotoxin', 'sanitary', 'other']),
  speciesIds: z.array(idSchema),
  /** With `polygon`, the subareas that it touches; without, the subareas closed entirely. */
  subareaIds: z.array(idSchema).optional(),
  polygon: polygonGeometrySchema.optional(),
  start: isoDateSchema,
  end: isoDateSchema.optional(),
  description: z.string(),
});
export type Closure = z.infer<typeof closureSchema>;

export const contentSourceSchema = z.object({ name: z.string().min(1) });
type ContentSource = z.infer<typeof contentSourceSchema>;

/** One complete, immutable release. Areas and species are in display order. */
export interface Content {
  updatedAt: IsoInstant;
  source: ContentSource;
  areas: Area[];
  places: Place[];
  species: Species[];
  stamps: StampArtwork[];
  regulations: Regulation[];
  aggregateLimits: AggregateLimit[];
  closures: Closure[];
}
