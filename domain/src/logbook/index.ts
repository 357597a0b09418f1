export {
  catchDraftSchema,
  convertCatchToDraft,
  createCatchDraft,
  findResumableDraft,
  type CatchDraft,
} from './catchDraft';
export { getCatchLocation, sumCatches, type CatchTotals, type FishingLocation } from './catches';
export {
  createCatchFormSchema,
  resolveCatchDraft,
  type CatchFormContext,
  type ResolvedCatchDraft,
} from './catchForm';
export {
  getCertainLocation,
  isFixPrecise,
  recordFix,
  type CatchPin,
  type RecordedFix,
} from './catchPin';
export { researchRecordSchema, type ResearchRecord } from './research';
export {
  catchSchema,
  contentIdSchema,
  DISPOSITIONS,
  enhancedDataSchema,
  GEAR_TYPES,
  MAX_ANGLER_COUNT,
  MAX_CATCH_COUNT,
  MAX_DEPTH_M,
  MAX_HATCHERY_MARK_LENGTH,
  MAX_LENGTH_CM,
  MAX_NOTES_LENGTH,
  MAX_WEIGHT_KG,
  OTHER_SPECIES_ID,
  tripDocumentSchema,
  type Catch,
  type Trip,
  type TripDocument,
} from './schemas';
export { summarizeSeason } from './seasonSummary';
export {
  buildTripFields,
  createTripFormSchema,
  getNewTripFormValues,
  getTripFormValues,
  moveCatchesToDate,
  type TripFormValues,
} from './tripForm';
export { isTripUnderWay } from './trips';
