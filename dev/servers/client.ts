import { STAND_INS_URL } from '../stackConfig';
import type { ErrorFault, TimeoutFault } from './faults';
import type { ReceivedReport } from './reporting';
import type { LicenceRecord } from './sampleLicences';

async function sendRequest<Result>(path: string, body?: object): Promise<Result> {
  const response = await fetch(`${STAND_INS_URL}${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${path} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

export async function getLatestSignInCode(email: string): Promise<string> {
  const { code } = await sendRequest<{ code: string }>(
    `/inbox/latestCode?${new URLSearchParams({ email })}`,
  );
  return code;
}

/** Creates a copy of the valid sample licence under a random number. */
export function createLicence(overrides: Partial<LicenceRecord> = {}): Promise<LicenceRecord> {
  return sendRequest('/control/createLicence', overrides);
}

export async function buyStamp(number: string): Promise<void> {
  await sendRequest('/control/buyStamp', { number });
}

export async function revokeLicence(number: string): Promise<void> {
  await sendRequest('/control/revokeLicence', { number });
}

export async function listReports(tripId: string): Promise<ReceivedReport[]> {
  const reports = await sendRequest<ReceivedReport[]>('/control/reports');
  return reports.filter((report) => report.tripId === tripId);
}

export async function injectError(fault: ErrorFault): Promise<void> {
  await sendRequest('/control/injectError', fault);
}

export async function injectTimeout(fault: TimeoutFault): Promise<void> {
  await sendRequest('/control/injectTimeout', fault);
}

/** Removes the faults that were injected with `match`, or every fault when it is omitted. */
export async function resetFaults(match?: string): Promise<void> {
  await sendRequest('/control/resetFaults', { match });
}
