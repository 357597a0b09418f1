export {
  findTripConflicts,
  getConflictTripId,
  hasConflicts,
  keepCurrentVersion,
  restoreOtherVersion,
  type TripConflicts,
  type VersionConflict,
} from './conflicts';
export {
  applyCatchDeletion,
  applyCatchEdit,
  applyTripDeletion,
  applyTripEdit,
  markSubmitFailed,
  markTripSubmitted,
  type CatchFields,
  type TripFields,
} from './edits';
export { createTripEntry, findCatchRecord, findLiveTrip } from './entries';
export { LogbookError } from './LogbookError';
export { mergeServerVersions } from './merge';
export { copyOrphans, deriveMovedId } from './orphanMoves';
export { clearOrphans, removeOrphans } from './orphans';
export {
  completePhotoTask,
  listQueuedPhotoKeys,
  listReferencedPhotoKeys,
  listUploadablePhotoKeys,
  queueEditPhotoTasks,
  queueMergePhotoTasks,
} from './photoTasks';
export { isPushNeeded, listCatchIdsToPush, mergePushResult, selectWrites } from './push';
export {
  catchVersionSchema,
  tripEntrySchema,
  tripVersionSchema,
  type CatchVersion,
  type PhotoTask,
  type RecordVersion,
  type TripEntry,
  type TripVersion,
  type VersionSet,
} from './schemas';
export { hasLocalChanges, selectCatches, selectTrip } from './selectors';
export { listCatchesToShare, markCatchShared } from './sharing';
export { isLive } from './versions';
