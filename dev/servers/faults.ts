import { EventEmitter, once } from 'node:events';

import { remove } from 'es-toolkit/array';
import { Router, type Request, type RequestHandler } from 'express';
import { z } from 'zod';

const scopeSchema = z.object({
  /** Limits the fault to requests whose URL or JSON body contains this text. */
  match: z.string().optional(),
});

const timeoutFaultSchema = scopeSchema.extend({
  service: z.enum(['licensing', 'reporting', 'forecast', 'waves', 'marineAreas', 'synopsis']),
  /** Processes the request before the fault, which simulates a lost response. */
  afterProcessing: z.boolean().default(false),
});
export type TimeoutFault = z.input<typeof timeoutFaultSchema>;

const errorFaultSchema = timeoutFaultSchema.extend({
  status: z.int().min(200).max(599).default(503),
  body: z.unknown().default('Injected error'),
});
export type ErrorFault = z.input<typeof errorFaultSchema>;

export interface Reply {
  status: number;
  body: unknown;
}

interface ActiveFault extends z.infer<typeof timeoutFaultSchema> {
  /** Absent for a timeout, which withholds the response until the fault is reset. */
  errorReply?: Reply;
}

const activeFaults: ActiveFault[] = [];
const resetEvents = new EventEmitter().setMaxListeners(0);

/** Wraps `getReply` in a route handler that applies the active faults of `service`. */
export function createHandler(
  service: ActiveFault['service'],
  getReply: (request: Request) => Reply,
): RequestHandler {
  return async (request, response) => {
    const requestText = `${request.originalUrl} ${JSON.stringify(request.body)}`;
    const fault = activeFaults.find(
      (candidate) => candidate.service === service && requestText.includes(candidate.match ?? ''),
    );
    const processedReply = fault?.afterProcessing ? getReply(request) : undefined;
    if (fault && !fault.errorReply) {
      while (activeFaults.includes(fault)) await once(resetEvents, 'reset');
      if (response.destroyed) return;
    }
    const { status, body } = fault?.errorReply ?? processedReply ?? getReply(request);
    response.status(status).send(body);
  };
}

export const faultRouter = Router()
  .post('/control/injectError', (request, response) => {
    const { status, body, ...fault } = errorFaultSchema.parse(request.body);
    activeFaults.unshift({ ...fault, errorReply: { status, body } });
    response.json({});
  })
  .post('/control/injectTimeout', (request, response) => {
    activeFaults.unshift(timeoutFaultSchema.parse(request.body));
    response.json({});
  })
  .post('/control/resetFaults', (request, response) => {
    const { match } = scopeSchema.parse(request.body ?? {});
    remove(activeFaults, (fault) => match === undefined || fault.match === match);
    resetEvents.emit('reset');
    response.json({});
  });
