import {
  buyStamp,
  createLicence,
  injectError,
  injectTimeout,
  revokeLicence,
} from '../../dev/servers/client';
import { callFunction, createSession, findDocumentsContaining } from './support';

const UPSTREAM_FAULTS = [
  ['a 503', { status: 503 }],
  ['a 404 with an HTML body', { status: 404, body: '<h1>Not Found</h1>' }],
  ['a 404 with another reason', { status: 404, body: { reason: 'routeNotFound' } }],
  ['a 500 with the not-found reason', { status: 500, body: { reason: 'licenceNotFound' } }],
  ['a malformed 200', { status: 200, body: { id: 'licence-1' } }],
];

let session;
let details;
beforeEach(async () => {
  session = await createSession();
  details = await createLicence({ dateOfBirth: '1971-11-23', stampPurchased: false });
});

describe('linkLicence', () => {
  it('stores the licence that it returns', async () => {
    const licence = await session.callFunction('linkLicence', details);

    expect(licence).toMatchObject({ number: details.number, holderName: 'Morgan Reid' });
    expect(await session.readCollection('licences')).toEqual([licence]);
  });

  it('stores the date of birth in no document, even when the service echoes it', async () => {
    const licence = await session.callFunction('linkLicence', details);
    const body = { ...licence, dateOfBirth: '1971-11-23' };
    await injectError({ service: 'licensing', match: details.number, status: 200, body });

    await session.callFunction('linkLicence', details);

    expect(await findDocumentsContaining(session.user.id, ['1971-11-23', 'dateOfBirth'])).toEqual(
      [],
    );
  });

  it.each([
    ['2603 918 246', ' o’neil ', "Casey O'Neil"],
    ['2677-402-518', 'COTE', 'Amélie Côté'],
  ])('finds number "%s" with surname "%s"', async (number, surname, holderName) => {
    const licence = await session.callFunction('linkLicence', {
      number,
      surname,
      dateOfBirth: '1984-06-12',
    });

    expect(licence.holderName).toBe(holderName);
  });

  it('returns 404 and stores nothing for a wrong date of birth', async () => {
    await expect(
      session.callFunction('linkLicence', { ...details, dateOfBirth: '1971-11-24' }),
    ).rejects.toMatchObject({ reason: 'licenceNotFound', httpStatus: 404 });
    expect(await session.readCollection('licences')).toEqual([]);
  });

  it('refuses the eleventh lookup within an hour', async () => {
    for (let index = 0; index < 10; index += 1) await session.callFunction('linkLicence', details);

    await expect(session.callFunction('linkLicence', details)).rejects.toMatchObject({
      reason: 'rateLimited',
    });
  });

  it('refuses a request without an ID token', async () => {
    await expect(callFunction('linkLicence', details)).rejects.toMatchObject({
      reason: 'unauthenticated',
    });
  });
});

describe('refreshLicence', () => {
  let licence;
  beforeEach(async () => {
    licence = await session.callFunction('linkLicence', details);
  });

  const refreshLicence = () => session.callFunction('refreshLicence', { licenceId: licence.id });

  it('stores a stamp that was purchased after linking', async () => {
    await buyStamp(details.number);

    expect(await refreshLicence()).toMatchObject({ stampPurchased: true });
    expect(await session.readCollection('licences')).toMatchObject([{ stampPurchased: true }]);
  });

  it.each(UPSTREAM_FAULTS)('keeps the licence after %s', async (_description, reply) => {
    await injectError({ service: 'licensing', match: licence.id, ...reply });

    await expect(refreshLicence()).rejects.toMatchObject({ reason: 'upstreamUnavailable' });
    expect(await session.readCollection('licences')).toEqual([licence]);
  });

  it('keeps the licence after a timeout', async () => {
    await injectTimeout({ service: 'licensing', match: licence.id });

    await expect(refreshLicence()).rejects.toMatchObject({ reason: 'upstreamUnavailable' });
    expect(await session.readCollection('licences')).toEqual([licence]);
  });

  it('deletes a licence that the service has revoked', async () => {
    await revokeLicence(details.number);

    await expect(refreshLicence()).rejects.toMatchObject({ reason: 'licenceNotFound' });
    expect(await session.readCollection('licences')).toEqual([]);
  });

  it("refuses the id of another account's licence", async () => {
    session = await createSession();

    await expect(refreshLicence()).rejects.toMatchObject({ reason: 'recordNotFound' });
  });

  it('does not restore a licence after unlinkLicence', async () => {
    await session.callFunction('unlinkLicence', { licenceId: licence.id });

    await expect(refreshLicence()).rejects.toMatchObject({ reason: 'recordNotFound' });
    expect(await session.readCollection('licences')).toEqual([]);
  });
});
