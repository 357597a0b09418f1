export {
  callables,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from './callables';
export {
  COLLECTIONS,
  CONTENT_MANIFEST_PATH,
  SURVEY_ANSWERS_COLLECTION,
  USER_COLLECTIONS,
} from './collections';
export { refusalSchema, type Refusal, type RefusalReason } from './refusals';
