import { onSchedule } from 'firebase-functions/scheduler';

import { rateLimits, signInCodes, weatherCache } from './collections';
import { processInPages } from './paging';

export const deleteExpiredDocuments = onSchedule(
  { schedule: 'every day 10:00', timeoutSeconds: 540 },
  async () => {
    for (const collection of [rateLimits, signInCodes, weatherCache]) {
      await processInPages(
        collection.where('expiresAt', '<', new Date().toISOString()),
        // The precondition keeps a document that was renewed after the query.
        (snapshot) => snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime }),
      );
    }
  },
);
