import { z } from 'zod';

import { emailSchema, signInCodeSchema, userSchema } from '../account';
import { isoInstantSchema, positionSchema } from '../common';
import { contentManifestSchema, sectionHashSchema } from '../content';
import {
  documentNumberSchema,
  licenceDetailsSchema,
  licenceSchema,
  surnameSchema,
} from '../licence';
import { surveyAssignmentSchema, surveyTripSchema } from '../survey';
import { weatherSchema } from '../weather';

const MAX_SECTIONS_PER_REQUEST = 16;

const emptySchema = z.object({});
const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w:-]{0,127}$/);

/** The request and response of every callable function, by function name. */
export const callables = {
  requestSignInCode: { request: z.object({ email: emailSchema }), response: emptySchema },
  verifySignInCode: {
    request: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: z.object({ customToken: z.string(), user: userSchema }),
  },
  getContent: {
    request: z.object({ sectionHashes: z.array(sectionHashSchema).max(MAX_SECTIONS_PER_REQUEST) }),
    response: z.object({
      manifest: contentManifestSchema,
      sectionJsonByHash: z.record(sectionHashSchema, z.string()),
    }),
  },
  getWeather: { request: positionSchema, response: weatherSchema },
  checkAccountDeletion: { request: z.object({ userId: documentIdSchema }), response: emptySchema },
  getAccount: { request: emptySchema, response: userSchema },
  linkLicence: { request: licenceDetailsSchema, response: licenceSchema },
  refreshLicence: { request: z.object({ licenceId: documentIdSchema }), response: licenceSchema },
  unlinkLicence: { request: z.object({ licenceId: documentIdSchema }), response: emptySchema },
  verifyGuideCertificate: {
    request: z.object({ number: documentNumberSchema, surname: surnameSchema }),
    response: userSchema,
  },
  submitGuideLog: {
    request: z.object({ tripId: z.uuid() }),
    response: z.object({ submittedAt: isoInstantSchema }),
  },
  shareResearchRecord: {
    request: z.object({ catchId: z.uuid() }),
    response: z.object({ sharedAt: isoInstantSchema }),
  },
  submitSurvey: {
    /** An empty `trips` reports that the user did not fish. */
    request: z.object({
      assignmentId: documentIdSchema,
      trips: z.array(surveyTripSchema).max(200),
    }),
    response: surveyAssignmentSchema,
  },
  requestAccountDeletion: {
    request: emptySchema,
    response: z.object({ requestedAt: isoInstantSchema }),
  },
};

export type CallableName = keyof typeof callables;
export type CallableRequest<Name extends CallableName> = z.infer<
  (typeof callables)[Name]['request']
>;
export type CallableResponse<Name extends CallableName> = z.infer<
  (typeof callables)[Name]['response']
>;
