type LogbookErrorReason = 'tripNotFound' | 'tripSubmitted' | 'tripHasConflict';

export class LogbookError extends Error {
  readonly reason: LogbookErrorReason;

  constructor(tripId: string, reason: LogbookErrorReason) {
    super(`Operation on trip ${tripId} was refused with reason "${reason}"`);
    this.reason = reason;
  }
}
