import { z } from 'zod';

import { isoInstantSchema } from '../common';
import { catchSchema, tripDocumentSchema } from '../logbook';

const tombstoneSchema = z.object({
  id: z.uuid(),
  updatedAt: isoInstantSchema,
  deletedAt: isoInstantSchema,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export const tripVersionSchema = z.union([
  tripDocumentSchema,
  tombstoneSchema.extend({ userId: tripDocumentSchema.shape.userId }),
]);
export type TripVersion = z.infer<typeof tripVersionSchema>;

export const catchVersionSchema = z.union([
  catchSchema,
  tombstoneSchema.extend({ tripId: catchSchema.shape.tripId }),
]);
export type CatchVersion = z.infer<typeof catchVersionSchema>;

export type RecordVersion = TripVersion | CatchVersion;

/** Versions of one trip and of some of its catches, read from the server or written to it. */
export interface VersionSet {
  trip?: TripVersion;
  catches: CatchVersion[];
}

/** A trip or a catch with its sync state. */
export interface SyncRecord<Version> {
  current: Version;
  /** True until the server is known to hold `current`. */
  isPending: boolean;
  /**
   * The versions that a pending `current` may replace without a conflict: the last synced one, and
   * each local one since, because a push whose response was lost may have stored it.
   */
  baseVersions: Version[];
  /** The versions that lost a conflict, until the user resolves it. */
  otherVersions: Version[];
}

function buildRecordSchema<Version>(
  versionSchema: z.ZodType<Version>,
): z.ZodType<SyncRecord<Version>> {
  return z.object({
    current: versionSchema,
    isPending: z.boolean(),
    baseVersions: z.array(versionSchema),
    otherVersions: z.array(versionSchema),
  });
}

/** `delete` removes a photo from the phone and the server; `evict` from the phone only. */
const photoTaskSchema = z.enum(['upload', 'delete', 'evict']);
export type PhotoTask = z.infer<typeof photoTaskSchema>;

/** Everything that a phone stores about one trip. It is one value, so each change is atomic. */
export const tripEntrySchema = z.object({
  tripId: z.uuid(),
  /** Absent when a catch was pulled before its trip. */
  trip: buildRecordSchema(tripVersionSchema).optional(),
  catches: z.array(buildRecordSchema(catchVersionSchema)),
  /** Catch versions that cannot sync, because the trip was deleted or submitted without them. */
  orphanedCatches: z.array(catchSchema),
  photoTaskByKey: z.record(z.string(), photoTaskSchema),
  /** The trip before its deletion, without its clients: the template of a trip for its orphans. */
  deletedTrip: tripDocumentSchema.optional(),
  /** Local to the phone, so that a failed submission cannot conflict with an edit. */
  hasSubmitFailed: z.boolean().optional(),
});
export type TripEntry = z.infer<typeof tripEntrySchema>;
