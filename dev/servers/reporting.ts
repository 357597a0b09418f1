import { isoInstantSchema } from '@saltchuck/domain';
import { Router } from 'express';
import { z } from 'zod';

import { createHandler } from './faults';

const reportSchema = z.looseObject({ tripId: z.uuid(), preparedAt: isoInstantSchema });
export type ReceivedReport = z.infer<typeof reportSchema>;

const reportsByKey = new Map<string, ReceivedReport>();

const receiveReport = createHandler('reporting', (request) => {
  const idempotencyKey = z.string().parse(request.get('Idempotency-Key'));
  const report = reportSchema.parse(request.body);
  const storedReport = reportsByKey.get(idempotencyKey);
  if (!storedReport || storedReport.preparedAt < report.preparedAt) {
    reportsByKey.set(idempotencyKey, report);
  }
  return { status: storedReport ? 200 : 201, body: {} };
});

export const reportingRouter = Router()
  .post('/reporting/guide-reports', receiveReport)
  .get('/control/reports', (_request, response) => {
    response.json([...reportsByKey.values()]);
  });
