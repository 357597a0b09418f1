import { z } from 'zod';

import { isoDateSchema, isoInstantSchema, latitudeSchema, longitudeSchema } from '../common';

/** The `speciesId` of a catch that is not in the species list. */
export const OTHER_SPECIES_ID = 'other-species';

export const MAX_ANGLER_COUNT = 99;
export const MAX_CATCH_COUNT = 99;
export const MAX_LENGTH_CM = 300;
export const MAX_WEIGHT_KG = 500;
export const MAX_DEPTH_M = 1000;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_HATCHERY_MARK_LENGTH = 100;

export const DISPOSITIONS = ['kept', 'released'] as const;
export const GEAR_TYPES = ['troll', 'mooch', 'jig', 'fly', 'other'] as const;

/** The id of an area, subarea or species. */
export const contentIdSchema = z.string().min(1).max(64);

export const tripSchema = z.object({
  id: z.uuid(),
  userId: z.string().min(1),
  date: isoDateSchema,
  areaId: contentIdSchema,
  subareaId: contentIdSchema.optional(),
  startTime: isoInstantSchema,
  /** Absent while the trip is under way. */
  endTime: isoInstantSchema.optional(),
  anglers: z.int().min(1).max(MAX_ANGLER_COUNT),
  guided: z.boolean(),
  clientLicenceNumbers: z.array(z.string().min(1).max(32)).max(MAX_ANGLER_COUNT),
  /** `due` is derived by `getGuideStatus`; `submitted` is written only by the server. */
  guideStatus: z.enum(['draft', 'due', 'submitted', 'failed']),
  submittedAt: isoInstantSchema.optional(),
  syncState: z.enum(['local', 'synced', 'conflict']),
  updatedAt: isoInstantSchema,
  deletedAt: isoInstantSchema.optional(),
});
export type Trip = z.infer<typeof tripSchema>;

/** A trip as stored in Firestore, where `syncState` has no meaning. */
export const tripDocumentSchema = tripSchema.omit({ syncState: true });
export type TripDocument = z.infer<typeof tripDocumentSchema>;

export const enhancedDataSchema = z.object({
  adiposeClipped: z.enum(['yes', 'no', 'unknown']),
  hatcheryMark: z.string().max(MAX_HATCHERY_MARK_LENGTH).optional(),
  depthM: z.number().min(0).max(MAX_DEPTH_M).optional(),
  gear: z.enum(GEAR_TYPES),
  scaleSample: z.boolean(),
  sharedAt: isoInstantSchema.optional(),
});
export type EnhancedData = z.infer<typeof enhancedDataSchema>;

export const catchSchema = z.object({
  id: z.uuid(),
  tripId: z.uuid(),
  speciesId: contentIdSchema,
  disposition: z.enum(DISPOSITIONS),
  count: z.int().min(1).max(MAX_CATCH_COUNT),
  lengthCm: z.number().min(1).max(MAX_LENGTH_CM).optional(),
  weightKg: z.number().positive().max(MAX_WEIGHT_KG).optional(),
  time: isoInstantSchema,
  lat: latitudeSchema.optional(),
  lon: longitudeSchema.optional(),
  /** The pin's area and subarea. When `areaId` is absent, the trip's apply. */
  areaId: contentIdSchema.optional(),
  subareaId: contentIdSchema.optional(),
  origin: z.enum(['hatchery', 'wild']).optional(),
  photoKey: z.string().min(1).max(200).optional(),
  notes: z.string().max(MAX_NOTES_LENGTH),
  enhanced: enhancedDataSchema.optional(),
  updatedAt: isoInstantSchema,
  deletedAt: isoInstantSchema.optional(),
});
export type Catch = z.infer<typeof catchSchema>;
