import { callables, SURVEY_ANSWERS_COLLECTION, USER_COLLECTIONS } from '@saltchuck/domain';

import {
  adminAuth,
  adminFirestore,
  createUniqueCertificateNumber,
  seedAnglerAccount,
} from '../../dev/seed';
import { createLicence, injectTimeout, resetFaults } from '../../dev/servers/client';
import { runScheduledFunction } from '../../dev/stack/scheduler';
import { getRateLimitReference, getSignInCodeReference } from './hashedDocuments';
import {
  callFunction,
  createCaller,
  createSession,
  findDocumentsContaining,
  requestCode,
  signInByMail,
  waitUntil,
} from './support';

const PUBLIC_CALLABLES = [
  'requestSignInCode',
  'verifySignInCode',
  'getContent',
  'getWeather',
  'checkAccountDeletion',
];

let session;
let user;
let requestReference;
beforeEach(async () => {
  session = await createSession(seedAnglerAccount);
  user = session.user;
  requestReference = adminFirestore.doc(`deletionRequests/${user.id}`);
});

async function writeToEveryCollection() {
  const { userReference, catches, surveyAssignments, callFunction } = session;
  const catchId = catches.find(({ speciesId }) => speciesId === 'chinook').id;
  const enhanced = { adiposeClipped: 'no', gear: 'troll', scaleSample: false };
  await userReference.update({ enhancedOptIn: true });
  await userReference.collection('catches').doc(catchId).update({ enhanced });
  await userReference
    .collection('photos')
    .doc('photo')
    .set({ bytes: Buffer.from('jpeg') });
  await callFunction('shareResearchRecord', { catchId });
  await callFunction('submitSurvey', { assignmentId: surveyAssignments[0].id, trips: [] });
  await callFunction('verifyGuideCertificate', {
    number: createUniqueCertificateNumber(),
    surname: 'Tanaka',
  });
  await requestCode(user.email);
}

describe('requestAccountDeletion', () => {
  it('makes every callable that needs an account refuse with accountDeleted', async () => {
    await session.callFunction('requestAccountDeletion');

    for (const name of Object.keys(callables).filter((key) => !PUBLIC_CALLABLES.includes(key))) {
      await expect(session.callFunction(name)).rejects.toMatchObject({ reason: 'accountDeleted' });
    }
  });

  it('stops the write of a call that is already in flight', async () => {
    const details = await createLicence();
    await injectTimeout({ service: 'licensing', match: details.number });
    const linking = session.callFunction('linkLicence', details).catch((error) => error);
    const lookupLimit = getRateLimitReference('lookupByUser', user.id);
    await waitUntil(async () => (await lookupLimit.get()).exists);

    await requestReference.set({ requestedAt: new Date().toISOString(), status: 'pending' });
    await resetFaults(details.number);

    expect(await linking).toMatchObject({ reason: 'accountDeleted' });
    expect(await findDocumentsContaining(user.id, [details.number])).toEqual([]);
  });

  it('gives the address a new, empty account that survives the erasure', async () => {
    await session.callFunction('requestAccountDeletion');

    const { user: newUser, customToken } = await signInByMail(user.email);
    await runScheduledFunction('eraseDeletedAccounts');

    const callAsNewUser = await createCaller(customToken);
    expect(newUser.id).not.toBe(user.id);
    expect(await callAsNewUser('getAccount')).toEqual(newUser);
    expect(await adminFirestore.doc(`users/${newUser.id}`).listCollections()).toEqual([]);
  });
});

describe('checkAccountDeletion', () => {
  it('succeeds for an account without a request', async () => {
    expect(await callFunction('checkAccountDeletion', { userId: user.id })).toEqual({});
  });

  it('refuses with accountDeleted after the erasure, without an ID token', async () => {
    await session.callFunction('requestAccountDeletion');
    await runScheduledFunction('eraseDeletedAccounts');

    await expect(callFunction('checkAccountDeletion', { userId: user.id })).rejects.toMatchObject({
      reason: 'accountDeleted',
    });
  });
});

describe('eraseDeletedAccounts', () => {
  it('leaves nothing of the user in any collection but the request record', async () => {
    const identifiers = [
      user.id,
      user.email,
      getSignInCodeReference(user.email).id,
      getRateLimitReference('signInByEmail', user.email).id,
      getRateLimitReference('lookupByUser', user.id).id,
    ];
    await writeToEveryCollection();
    const pathsBeforeErasure = await findDocumentsContaining(user.id, identifiers);
    const { requestedAt } = await session.callFunction('requestAccountDeletion');

    await runScheduledFunction('eraseDeletedAccounts');

    expect(new Set(pathsBeforeErasure.map((path) => path.split('/').at(-2)))).toEqual(
      new Set([
        ...Object.values(USER_COLLECTIONS),
        SURVEY_ANSWERS_COLLECTION,
        'users',
        'certificateBindings',
        'rateLimits',
        'signInCodes',
      ]),
    );
    expect(await findDocumentsContaining(user.id, identifiers)).toEqual([requestReference.path]);
    expect((await requestReference.get()).data()).toEqual({
      requestedAt,
      status: 'completed',
      erasedAt: expect.any(String),
    });
    await expect(adminAuth.getUser(user.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('resumes a run that stopped after deleting the Auth user and the user document', async () => {
    await adminAuth.deleteUser(user.id);
    await session.userReference.delete();
    await requestReference.set({ requestedAt: new Date().toISOString(), status: 'pending' });

    await runScheduledFunction('eraseDeletedAccounts');

    expect(await findDocumentsContaining(user.id, [user.id])).toEqual([requestReference.path]);
  });

  it('keeps the documents of an account without a request', async () => {
    const deletedSession = await createSession();
    await deletedSession.callFunction('requestAccountDeletion');

    await runScheduledFunction('eraseDeletedAccounts');

    expect(await session.readCollection('trips')).toHaveLength(session.trips.length);
  });
});
