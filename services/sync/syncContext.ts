import { withTimeout } from 'es-toolkit/promise';

import type { FunctionCaller } from '../backend/callFunction';
import type { LogbookRemote } from '../backend/logbookRemote';
import type { MediaStore } from '../backend/mediaStore';
import { REQUEST_TIMEOUT_MS } from '../backend/requestTimeout';
import type { FileStore } from '../device/fileStore';
import type { ValueStorage } from '../storage/valueStorage';
import type { TripRepository } from './tripRepository';

/** The dependencies of one account's logbook. */
export interface SyncContext {
  userId: string;
  repository: TripRepository;
  storage: ValueStorage;
  files: FileStore;
  remote: LogbookRemote;
  mediaStore: MediaStore;
  callFunction: FunctionCaller;
  /** Aborted on sign-out or erasure. */
  signal: AbortSignal;
  createId: () => string;
  isSharingAllowed: () => boolean;
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('Request cancelled: the account scope is closed');
}

/** Runs `request` with a timeout, unless `signal` is aborted. */
export async function sendRequest<Result>(
  signal: AbortSignal,
  request: () => Promise<Result>,
): Promise<Result> {
  assertNotAborted(signal);
  return withTimeout(request, REQUEST_TIMEOUT_MS);
}
