import { callables, type CallableName, type CallableResponse } from '@saltchuck/domain';
import { delay } from 'es-toolkit/promise';
import type { CollectionReference, DocumentData } from 'firebase-admin/firestore';

import { adminAuth, adminFirestore, seedNewAccount, type SeededAccount } from '../../dev/seed';
import { getLatestSignInCode } from '../../dev/servers/client';
import { FUNCTIONS_URL, LOOPBACK_HOST, PORTS } from '../../dev/stackConfig';

const AUTH_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1`;

function postJson(url: string, body: object, headers = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Rejects with an error that has the refusal's fields and `httpStatus`. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  data: unknown,
  headers = {},
) {
  const response = await postJson(`${FUNCTIONS_URL}/${name}`, { data }, headers);
  const { result, error } = await response.json();
  if (error)
    throw Object.assign(new Error(error.message), error.details, { httpStatus: response.status });
  return callables[name].response.parse(result) as CallableResponse<Name>;
}

export async function createCaller(customToken: string) {
  const response = await postJson(`${AUTH_URL}/accounts:signInWithCustomToken?key=emulator`, {
    token: customToken,
    returnSecureToken: true,
  });
  const { idToken } = await response.json();
  return <Name extends CallableName>(name: Name, data: unknown = {}) =>
    callFunction(name, data, { Authorization: `Bearer ${idToken}` });
}

/** Seeds an account under a unique address and signs it in. */
export async function createSession(seedAccount: () => Promise<SeededAccount> = seedNewAccount) {
  const account = await seedAccount();
  const userReference = adminFirestore.doc(`users/${account.user.id}`);
  return {
    ...account,
    userReference,
    callFunction: await createCaller(await adminAuth.createCustomToken(account.user.id)),
    readDocument: async (collection: string, id: string) =>
      (await userReference.collection(collection).doc(id).get()).data(),
    readCollection: async (collection: string) =>
      (await userReference.collection(collection).get()).docs.map((snapshot) => snapshot.data()),
  };
}

export async function requestCode(email: string) {
  await callFunction('requestSignInCode', { email });
  return getLatestSignInCode(email);
}

export async function signInByMail(email: string) {
  return callFunction('verifySignInCode', { email, code: await requestCode(email) });
}

/**
 * Returns the paths of the documents whose path or JSON contains one of `texts`. It walks every
 * collection, except the published content and the subcollections of other users.
 */
export async function findDocumentsContaining(userId: string, texts: string[]) {
  const containsText = (path: string, data: DocumentData) =>
    texts.some((text) => `${path} ${JSON.stringify(data)}`.includes(text));
  const searchCollection = async (collection: CollectionReference) =>
    (await collection.get()).docs
      .filter((snapshot) => containsText(snapshot.ref.path, snapshot.data()))
      .map(({ ref }) => ref.path);

  const collections = [
    ...(await adminFirestore.listCollections()).filter(({ id }) => !id.startsWith('content')),
    ...(await adminFirestore.doc(`users/${userId}`).listCollections()),
  ];
  return (await Promise.all(collections.map(searchCollection))).flat();
}

export async function waitUntil(isReady: () => Promise<boolean>) {
  const signal = AbortSignal.timeout(60_000);
  while (!(await isReady())) await delay(20, { signal });
}
