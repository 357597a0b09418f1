import type { RefusalReason } from '@saltchuck/domain';

/** `unreachable` is every failure other than a deliberate refusal: the outcome is unknown. */
export type FailureReason = RefusalReason | 'unreachable';

export class BackendError extends Error {
  readonly reason: FailureReason;
  readonly retryAfterSeconds?: number;

  constructor(
    functionName: string,
    failure: { reason: FailureReason; retryAfterSeconds?: number },
    cause?: unknown,
  ) {
    super(`Function ${functionName} failed with reason "${failure.reason}"`, { cause });
    this.reason = failure.reason;
    this.retryAfterSeconds = failure.retryAfterSeconds;
  }
}

export function getFailureReason(error: unknown): FailureReason {
  return error instanceof BackendError ? error.reason : 'unreachable';
}

/** Returns the reason of `error` when it is one of `reasons`, and otherwise `unreachable`. */
export function matchFailureReason<Reason extends FailureReason>(
  error: unknown,
  reasons: readonly Reason[],
): Reason | 'unreachable' {
  return reasons.find((reason) => reason === getFailureReason(error)) ?? 'unreachable';
}
