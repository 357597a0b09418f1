export { parseClientLicences } from './clientLicences';
export { buildGuideLog, type GuideLog } from './guideLog';
export {
  findSubmitBlocker,
  getGuideDueDate,
  getGuideStatus,
  GUIDE_LOG_DUE_DAY_COUNT,
  isGuideLogOverdue,
  type SubmitBlocker,
} from './status';
