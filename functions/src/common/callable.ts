import {
  callables,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@saltchuck/domain';
import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type Request,
} from 'firebase-functions/https';
import { z } from 'zod';

import { deletionRequests } from './collections';
import { createRefusal } from './refusals';
import { assertNoDeletionRequest } from './users';

type Callable = CallableFunction<unknown, Promise<unknown>>;

type Handler<Name extends CallableName, Caller> = (
  request: CallableRequest<Name>,
  caller: Caller,
) => Promise<CallableResponse<Name>>;

async function invokeHandler<Name extends CallableName, Caller>(
  name: Name,
  handler: Handler<Name, Caller>,
  data: unknown,
  caller: Caller,
): Promise<unknown> {
  const request = callables[name].request.safeParse(data);
  if (!request.success) throw createRefusal('invalidRequest', z.prettifyError(request.error));
  const response = await handler(request.data as CallableRequest<Name>, caller);
  // The callable protocol encodes an undefined property as null, which the schemas reject.
  return JSON.parse(JSON.stringify(response));
}

/** Google's front end appends the peer address; earlier entries are supplied by the client. */
function getIpAddress(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown';
}

/** Defines a callable that needs no account. */
export function definePublicCallable<Name extends CallableName>(
  name: Name,
  options: CallableOptions,
  handler: Handler<Name, { ipAddress: string }>,
): Callable {
  return onCall(options, ({ data, rawRequest }) =>
    invokeHandler(name, handler, data, { ipAddress: getIpAddress(rawRequest) }),
  );
}

/** Defines a callable that needs the ID token of an account without a deletion request. */
export function defineUserCallable<Name extends CallableName>(
  name: Name,
  options: CallableOptions,
  handler: Handler<Name, { userId: string }>,
): Callable {
  return onCall(options, async ({ data, auth }) => {
    if (!auth) throw createRefusal('unauthenticated', `${name} requires an ID token`);
    assertNoDeletionRequest(await deletionRequests.doc(auth.uid).get());
    return invokeHandler(name, handler, data, { userId: auth.uid });
  });
}
