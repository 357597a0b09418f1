import { MINUTE_MS } from '@saltchuck/domain';

const INITIAL_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/**
 * Returns a function that runs `task` and never rejects. Calls made during a run share one further
 * run. A failed run is repeated with exponential backoff until `signal` is aborted.
 */
export function createRetryingTask(
  task: () => Promise<void>,
  signal: AbortSignal,
): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunQueued = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    if (signal.aborted) return;
    retryTimer = setTimeout(requestRun, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  async function runTask(): Promise<void> {
    isRunQueued = false;
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    try {
      await task();
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } catch {
      scheduleRetry();
    }
  }

  function requestRun(): Promise<void> {
    if (!isRunQueued) latestRun = latestRun.then(runTask);
    isRunQueued = true;
    return latestRun;
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return () => {
    // The failures of a day offline must not delay the first retry after a reconnect.
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    return requestRun();
  };
}
