import {
  callables,
  documentNumberSchema,
  licenceSchema,
  normalizeName,
  type Licence,
  type LicenceDetails,
} from '@saltchuck/domain';
import { z } from 'zod';

import { licensingApiKey, licensingUrl } from '../common/parameters';
import { enforceRateLimit } from '../common/rateLimit';
import { assertSuccessStatus, callUpstream, createApiHeaders } from '../common/upstream';

const HOURLY_LOOKUP_LIMIT = 10;

const issuedLicenceSchema = licenceSchema.omit({ userId: true, fetchedAt: true }).extend({
  id: callables.refreshLicence.request.shape.licenceId,
  number: documentNumberSchema,
});

const certificateSchema = z.object({ number: documentNumberSchema });

interface LicensingRequest<Result> {
  path: string;
  /** Personal data goes in the body, because URLs are written to access logs. */
  body?: object;
  responseSchema: z.ZodType<Result>;
  notFoundReason: 'licenceNotFound' | 'certificateNotFound';
}

/** Returns `undefined` only for a 404 with `notFoundReason`; a proxy can also answer 404. */
function sendRequest<Result>(request: LicensingRequest<Result>): Promise<Result | undefined> {
  return callUpstream('the licensing service', async (signal) => {
    const response = await fetch(`${licensingUrl.value()}${request.path}`, {
      method: request.body ? 'POST' : 'GET',
      headers: createApiHeaders(licensingApiKey.value()),
      body: JSON.stringify(request.body),
      signal,
    });
    if (response.status === 404) {
      z.object({ reason: z.literal(request.notFoundReason) }).parse(await response.json());
      return undefined;
    }
    assertSuccessStatus(response);
    return request.responseSchema.parse(await response.json());
  });
}

async function requestLicence(
  userId: string,
  path: string,
  body?: object,
): Promise<Licence | undefined> {
  const issuedLicence = await sendRequest({
    path,
    body,
    responseSchema: issuedLicenceSchema,
    notFoundReason: 'licenceNotFound',
  });
  return issuedLicence && { ...issuedLicence, userId, fetchedAt: new Date().toISOString() };
}

export function fetchLicence(userId: string, licenceId: string): Promise<Licence | undefined> {
  return requestLicence(userId, `/licences/${licenceId}`);
}

export async function lookUpLicence(
  userId: string,
  details: LicenceDetails,
): Promise<Licence | undefined> {
  await enforceRateLimit('lookupByUser', userId, HOURLY_LOOKUP_LIMIT);
  const body = { ...details, surname: normalizeName(details.surname) };
  return requestLicence(userId, '/licence-lookups', body);
}

export async function lookUpCertificate(
  userId: string,
  { number, surname }: { number: string; surname: string },
): Promise<z.infer<typeof certificateSchema> | undefined> {
  await enforceRateLimit('lookupByUser', userId, HOURLY_LOOKUP_LIMIT);
  return sendRequest({
    path: '/certificate-lookups',
    body: { number, surname: normalizeName(surname) },
    responseSchema: certificateSchema,
    notFoundReason: 'certificateNotFound',
  });
}
