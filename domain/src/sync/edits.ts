import type { IsoInstant } from '../common';
import { catchSchema, tripDocumentSchema, type Catch, type TripDocument } from '../logbook';
import {
  findCatchRecord,
  findLiveTrip,
  getEditableTrip,
  setCatchRecord,
  setTripRecord,
} from './entries';
import { deleteCatchRecord, editRecord } from './records';
import type { RecordVersion, SyncRecord, TripEntry } from './schemas';
import { getSharedAt, hasSameContent, setSharedAt } from './versions';

const editedTripSchema = tripDocumentSchema.omit({ submittedAt: true, deletedAt: true });
const editedCatchSchema = catchSchema.omit({ deletedAt: true });

interface EditBase {
  /** The `updatedAt` of the version that the form was opened with. */
  baseUpdatedAt?: IsoInstant;
}

export type TripFields = EditBase &
  Omit<TripDocument, 'userId' | 'guideStatus' | 'submittedAt' | 'updatedAt' | 'deletedAt'>;
export type CatchFields = EditBase & Omit<Catch, 'updatedAt' | 'deletedAt'>;

/** Keeps a version that was pulled while the form was open, so that the edit cannot hide it. */
function flagUnseenVersion<Version extends RecordVersion>(
  record: SyncRecord<Version> | undefined,
  { baseUpdatedAt }: EditBase,
): SyncRecord<Version> | undefined {
  if (!record || !baseUpdatedAt || record.current.updatedAt === baseUpdatedAt) return record;
  return { ...record, otherVersions: [...record.otherVersions, record.current] };
}

export function applyTripEdit(
  entry: TripEntry,
  fields: TripFields,
  userId: string,
  now: IsoInstant,
): TripEntry {
  const previousTrip = entry.trip && getEditableTrip(entry);
  const trip = editedTripSchema.parse({
    ...fields,
    userId,
    guideStatus: previousTrip?.guideStatus ?? 'draft',
    updatedAt: now,
  });
  if (previousTrip && hasSameContent(previousTrip, trip)) return entry;
  return setTripRecord(entry, editRecord(flagUnseenVersion(entry.trip, fields), trip));
}

export function applyCatchEdit(entry: TripEntry, fields: CatchFields, now: IsoInstant): TripEntry {
  getEditableTrip(entry);
  const record = findCatchRecord(entry, fields.id);
  const version = editedCatchSchema.parse({ ...fields, updatedAt: now });
  if (record && hasSameContent(record.current, version)) return entry;
  return setCatchRecord(
    entry,
    editRecord(
      flagUnseenVersion(record, fields),
      setSharedAt(version, getSharedAt(record?.current)),
    ),
  );
}

/** The trip and its catches get the same `deletedAt`, which marks them as one deletion. */
export function applyTripDeletion(entry: TripEntry, now: IsoInstant): TripEntry {
  const { id, userId } = getEditableTrip(entry);
  const record = editRecord(entry.trip, { id, userId, updatedAt: now, deletedAt: now });
  return {
    ...setTripRecord(entry, { ...record, otherVersions: [] }),
    catches: entry.catches.map((catchRecord) => deleteCatchRecord(catchRecord, now)),
  };
}

export function applyCatchDeletion(entry: TripEntry, catchId: string, now: IsoInstant): TripEntry {
  getEditableTrip(entry);
  const record = findCatchRecord(entry, catchId);
  return record ? setCatchRecord(entry, deleteCatchRecord(record, now)) : entry;
}

export function markTripSubmitted(entry: TripEntry, submittedAt: IsoInstant): TripEntry {
  const trip = findLiveTrip(entry);
  if (!entry.trip || !trip) return entry;
  const current = { ...trip, guideStatus: 'submitted' as const, submittedAt };
  return setTripRecord(entry, { ...entry.trip, current });
}

export function markSubmitFailed(entry: TripEntry): TripEntry {
  return findLiveTrip(entry) ? { ...entry, hasSubmitFailed: true } : entry;
}
