import { setImmediate } from 'node:timers/promises';

/** Advances Jest's fake clock, and lets the promises that are pending before and after settle. */
export async function advanceFakeClock(durationMs = 0): Promise<void> {
  await setImmediate();
  jest.advanceTimersByTime(durationMs);
  await setImmediate();
}
