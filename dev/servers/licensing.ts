import { randomInt } from 'node:crypto';

import { licenceDetailsSchema, normalizeName } from '@saltchuck/domain';
import { Router } from 'express';

import { createHandler, type Reply } from './faults';
import {
  getSampleLicences,
  SAMPLE_CERTIFICATES,
  convertToIssuedLicence,
  type LicenceRecord,
} from './sampleLicences';

const numberSchema = licenceDetailsSchema.pick({ number: true });

const createdRecords: LicenceRecord[] = [];
const stampedNumbers = new Set<string>();
const revokedNumbers = new Set<string>();

function findLicence(isMatch: (record: LicenceRecord) => boolean): Reply {
  const record = [...createdRecords, ...Object.values(getSampleLicences())].find(isMatch);
  if (!record || revokedNumbers.has(record.number)) {
    return { status: 404, body: { reason: 'licenceNotFound' } };
  }
  const stampPurchased = record.stampPurchased || stampedNumbers.has(record.number);
  return { status: 200, body: convertToIssuedLicence({ ...record, stampPurchased }) };
}

const lookUpLicence = createHandler('licensing', ({ body }) =>
  findLicence(
    ({ number, surname, dateOfBirth }) =>
      number === body.number &&
      normalizeName(surname) === body.surname &&
      dateOfBirth === body.dateOfBirth,
  ),
);

const getLicence = createHandler('licensing', ({ params }) =>
  findLicence((record) => convertToIssuedLicence(record).id === params.id),
);

const lookUpCertificate = createHandler('licensing', ({ body }) => {
  const { pattern, surname } = SAMPLE_CERTIFICATES;
  return pattern.test(body.number) && body.surname === normalizeName(surname)
    ? { status: 200, body: { number: body.number } }
    : { status: 404, body: { reason: 'certificateNotFound' } };
});

export const licensingRouter = Router()
  .post('/licensing/licence-lookups', lookUpLicence)
  .get('/licensing/licences/:id', getLicence)
  .post('/licensing/certificate-lookups', lookUpCertificate)
  .post('/control/createLicence', (request, response) => {
    const number = String(randomInt(9e9, 1e10));
    const record = { ...getSampleLicences().valid, number, ...request.body };
    createdRecords.unshift(record);
    response.json(record);
  })
  .post('/control/buyStamp', (request, response) => {
    stampedNumbers.add(numberSchema.parse(request.body).number);
    response.json({});
  })
  .post('/control/revokeLicence', (request, response) => {
    revokedNumbers.add(numberSchema.parse(request.body).number);
    response.json({});
  });
