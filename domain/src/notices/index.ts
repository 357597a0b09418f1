export { evaluateCatch } from './evaluateCatch';
export { getCatchOrigin } from './origin';
export type { CatchNotice } from './types';
