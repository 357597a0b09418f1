import {
  callables,
  refusalSchema,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@saltchuck/domain';
import { withTimeout } from 'es-toolkit/promise';
import { httpsCallableFromURL } from 'firebase/functions';
import { z } from 'zod';

import { BackendError } from './backendError';
import type { FirebaseClients } from './firebaseClients';
import { REQUEST_TIMEOUT_MS } from './requestTimeout';

/** Calls a Cloud Function and validates its response. Rejects only with `BackendError`. */
export type FunctionCaller = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

const refusalErrorSchema = z.object({ details: refusalSchema });

export function createFunctionCaller(
  getClients: () => Pick<FirebaseClients, 'functions' | 'functionsUrl'>,
): FunctionCaller {
  return async <Name extends CallableName>(name: Name, request: CallableRequest<Name>) => {
    const { functions, functionsUrl } = getClients();
    const callable = httpsCallableFromURL(functions, `${functionsUrl}/${name}`);
    // The SDK would encode an undefined property as null; JSON omits it.
    const payload: unknown = JSON.parse(JSON.stringify(request));
    try {
      // The SDK's own timeout does not cover its wait for an ID token.
      const { data } = await withTimeout(() => callable(payload), REQUEST_TIMEOUT_MS);
      return callables[name].response.parse(data) as CallableResponse<Name>;
    } catch (error) {
      const refusal = refusalErrorSchema.safeParse(error).data?.details;
      throw new BackendError(name, refusal ?? { reason: 'unreachable' }, error);
    }
  };
}
