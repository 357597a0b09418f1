import { MINUTE_MS } from '@saltchuck/domain';

import { FUNCTIONS_URL } from '../stackConfig';

type ScheduledFunctionName =
  | 'advanceSurveyStates'
  | 'eraseDeletedAccounts'
  | 'deleteExpiredDocuments'
  | 'deleteOrphanedResearchRecords';

/** Resolves when the run has finished. `-0` is the emulator's suffix for a scheduled trigger. */
export async function runScheduledFunction(name: ScheduledFunctionName): Promise<void> {
  const response = await fetch(`${FUNCTIONS_URL}/${name}-0`, { method: 'POST' });
  if (!response.ok) throw new Error(`${name} returned HTTP status ${response.status}`);
}

/** The emulator runs no schedules, so this runs those with a visible effect every minute. */
export function startScheduler(): void {
  setInterval(() => {
    runScheduledFunction('advanceSurveyStates').catch(console.error);
    runScheduledFunction('eraseDeletedAccounts').catch(console.error);
  }, MINUTE_MS);
}
