import { without } from 'es-toolkit/array';

import type { IsoInstant } from '../common';
import { catchSchema, enhancedDataSchema, tripDocumentSchema, type Catch } from '../logbook';
import type { CatchVersion, RecordVersion, Tombstone } from './schemas';

const CONTENT_FIELD_NAMES = without(
  Object.keys({ ...tripDocumentSchema.shape, ...catchSchema.shape, ...enhancedDataSchema.shape }),
  'guideStatus',
  'submittedAt',
  'sharedAt',
  'updatedAt',
  'deletedAt',
);

/** Returns true unless `version` is a tombstone. */
export function isLive<Version extends RecordVersion>(
  version: Version,
): version is Exclude<Version, Tombstone> {
  return version.deletedAt === undefined;
}

/** Compares the fields that the user edits, ignoring key order and undefined values. */
export function hasSameContent(first: RecordVersion, second: RecordVersion): boolean {
  return JSON.stringify(first, CONTENT_FIELD_NAMES) === JSON.stringify(second, CONTENT_FIELD_NAMES);
}

/** `updatedAt` alone does not identify a version: two phones can write the same value. */
export function isSameVersion(first: RecordVersion, second: RecordVersion): boolean {
  return first.updatedAt === second.updatedAt && hasSameContent(first, second);
}

export function getUpdatedAtMs(version: RecordVersion): number {
  return Date.parse(version.updatedAt);
}

export function getSharedAt(version: RecordVersion | undefined): IsoInstant | undefined {
  return version && 'enhanced' in version ? version.enhanced?.sharedAt : undefined;
}

export function setSharedAt(version: Catch, sharedAt: IsoInstant | undefined): Catch {
  return version.enhanced ? { ...version, enhanced: { ...version.enhanced, sharedAt } } : version;
}

export function getPhotoKey(version: CatchVersion): string | undefined {
  return isLive(version) ? version.photoKey : undefined;
}
