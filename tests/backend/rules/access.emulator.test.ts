import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { CONTENT_MANIFEST_PATH, USER_COLLECTIONS } from '@saltchuck/domain';
import {
  buildCatch,
  buildLicence,
  buildSurveyAssignment,
  buildTrip,
  buildUser,
} from '@saltchuck/domain/testing';
import {
  Bytes,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';

import { buildDocument, setUpFirestoreProject, writeDocuments } from './environment';

const { owner, otherUser, signedOut, server } = setUpFirestoreProject('demo-rules-access');

const USER_PATH = 'users/user-1';
const PHOTO_PATH = `${USER_PATH}/photos/photo-1.jpg`;
const buildPhoto = (byteCount) => ({ bytes: Bytes.fromUint8Array(new Uint8Array(byteCount)) });
const ownerDocumentByPath = {
  [`${USER_PATH}/trips/${buildTrip().id}`]: buildDocument(buildTrip()),
  [`${USER_PATH}/catches/${buildCatch().id}`]: buildDocument(buildCatch()),
  [PHOTO_PATH]: buildPhoto(3),
};

beforeEach(() => writeDocuments(server, { [USER_PATH]: buildUser(), ...ownerDocumentByPath }));

function listReads(client) {
  return [
    getDoc(doc(client, USER_PATH)),
    ...Object.values(USER_COLLECTIONS).flatMap((name) => [
      getDocs(collection(client, USER_PATH, name)),
      getDoc(doc(client, USER_PATH, name, 'document-1')),
    ]),
  ];
}

async function assertWrites(client, assertOutcome) {
  await assertOutcome(updateDoc(doc(client, USER_PATH), { enhancedOptIn: true }));
  for (const [path, document] of Object.entries(ownerDocumentByPath)) {
    await assertOutcome(setDoc(doc(client, path), document));
  }
  await assertOutcome(deleteDoc(doc(client, PHOTO_PATH)));
}

describe('owner', () => {
  it('reads the account and each of its collections', async () => {
    await Promise.all(listReads(owner).map(assertSucceeds));
  });

  it('writes enhancedOptIn, trips, catches and photos', async () => {
    await assertWrites(owner, assertSucceeds);
  });

  it('has no access after a deletion request', async () => {
    await writeDocuments(server, {
      'deletionRequests/user-1': { requestedAt: '2026-08-15T16:00:00.000Z' },
    });

    await Promise.all(listReads(owner).map(assertFails));
    await assertWrites(owner, assertFails);
  });
});

describe.each([
  ['another user', otherUser],
  ['signed-out client', signedOut],
])('%s', (_name, client) => {
  it('reads nothing of the account', async () => {
    await Promise.all(listReads(client).map(assertFails));
  });

  it('writes nothing to the account', async () => {
    await assertWrites(client, assertFails);
  });

  it('cannot query across accounts', async () => {
    await assertFails(getDocs(collection(client, 'users')));
    await assertFails(getDocs(collectionGroup(client, 'catches')));
  });
});

describe('server-only data', () => {
  it.each([
    { role: 'guide' },
    { role: 'guide', enhancedOptIn: true },
    { guideCertNumber: 'CTAG1234' },
    { email: 'other@example.com' },
    { id: 'user-2' },
    { createdAt: '2020-01-01T00:00:00.000Z' },
    { enhancedOptIn: 'yes' },
  ])('refuses the account update %j', async (fields) => {
    await assertFails(updateDoc(doc(owner, USER_PATH), fields));
  });

  it('refuses to create or delete an account', async () => {
    await assertFails(setDoc(doc(otherUser, 'users/user-2'), buildUser({ id: 'user-2' })));
    await assertFails(deleteDoc(doc(owner, USER_PATH)));
  });

  it.each([
    ['licences', buildLicence({ stampPurchased: false }), { stampPurchased: true }],
    ['surveyAssignments', buildSurveyAssignment({ state: 'open' }), { state: 'completed' }],
    ['reminders', { state: 'open' }, { state: 'missed' }],
    ['researchRecords', { count: 1 }, { count: 2 }],
  ])('refuses every write to %s', async (collectionName, document, fields) => {
    const path = `${USER_PATH}/${collectionName}/document-1`;
    await assertFails(setDoc(doc(owner, path), document));
    await writeDocuments(server, { [path]: document });

    await assertFails(updateDoc(doc(owner, path), fields));
    await assertFails(deleteDoc(doc(owner, path)));
  });

  it.each([
    CONTENT_MANIFEST_PATH,
    'contentSections/0123456789abcdef',
    'contentImages/stamp.webp',
    'deletionRequests/user-1',
    'surveySchedules/2648109357',
    'certificateBindings/CTAG1234',
    'rateLimits/document-1',
    'signInCodes/document-1',
    `${USER_PATH}/surveyAnswers/assignment-1`,
    `${PHOTO_PATH}/nested/document-1`,
  ])('refuses to read or write %s', async (path) => {
    await assertFails(getDoc(doc(owner, path)));
    await assertFails(setDoc(doc(owner, path), { json: '{}' }));
  });
});

describe('photos', () => {
  it.each([
    ['text instead of bytes', PHOTO_PATH, { bytes: 'text' }],
    ['an unknown field', PHOTO_PATH, { ...buildPhoto(3), caption: '' }],
    ['1,000,001 bytes', PHOTO_PATH, buildPhoto(1_000_001)],
    ['a key with a space', `${USER_PATH}/photos/photo 1.jpg`, buildPhoto(3)],
  ])('refuses %s', async (_description, path, document) => {
    await assertFails(setDoc(doc(owner, path), document));
  });
});
