import * as logger from 'firebase-functions/logger';

import { upstreamTimeoutMs } from './parameters';
import { createRefusal } from './refusals';

/** Omits a message that quotes the response, which can echo personal data from the request. */
function describeError(error: unknown): string {
  if (error instanceof SyntaxError) return 'Response body is not JSON';
  if (error instanceof Error && 'responseCode' in error) {
    return `Unexpected SMTP status ${error.responseCode}`;
  }
  return String(error);
}

/** Runs `sendRequest` with a timeout, and turns any failure into `upstreamUnavailable`. */
export async function callUpstream<Result>(
  serviceName: string,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  try {
    return await sendRequest(AbortSignal.timeout(upstreamTimeoutMs.value()));
  } catch (error) {
    logger.warn(`Request to ${serviceName} failed`, { cause: describeError(error) });
    throw createRefusal('upstreamUnavailable', `Request to ${serviceName} failed`);
  }
}

export function assertSuccessStatus(response: Response): void {
  if (!response.ok) throw new Error(`Unexpected HTTP status ${response.status}`);
}

export function createApiHeaders(apiKey: string): Record<string, string> {
  return { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' };
}
