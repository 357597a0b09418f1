import * as logger from 'firebase-functions/logger';

import { upstreamTimeoutMs } from './parameters';
import { createRefusal } from './refusals';

/** Runs `sendRequest` with a timeout, and turns any failure into `upstreamUnavailable`. */
export async function callUpstream<Result>(
  serviceName: string,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest(AbortSignal.timeout(upstreamTimeoutMs.value()));
  } catch (error) {
    // A SyntaxError quotes the response body, which can echo personal data from the request.
    const cause = error instanceof SyntaxError ? 'Response body is not JSON' : String(error);
    logger.warn(`Request to ${serviceName} failed`, { cause });
    throw createRefusal('upstreamUnavailable', `Request to ${serviceName} failed`);
  }
}

export function assertSuccessStatus(response: Response): void {
  if (!response.ok) throw new Error(`Unexpected HTTP status ${response.status}`);
}

export function createApiHeaders(apiKey: string): Record<string, string> {
  return { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' };
}
