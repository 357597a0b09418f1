import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  initializeFirestore,
  serverTimestamp,
  setLogLevel,
  writeBatch,
  type EmulatorMockTokenOptions,
  type Firestore,
} from 'firebase/firestore/lite';

/** Loads firestore.rules into the emulator's project `projectId`, and empties it before each test. */
export function setUpFirestoreProject(projectId: string) {
  const { hostname, port } = new URL(
    `http://${process.env.FIRESTORE_EMULATOR_HOST ?? '127.0.0.1:8080'}`,
  );
  let environment: RulesTestEnvironment;

  function createClient(
    appName: string,
    mockUserToken?: EmulatorMockTokenOptions | string,
  ): Firestore {
    const firestore = initializeFirestore(initializeApp({ projectId }, appName), {
      ignoreUndefinedProperties: true,
    });
    connectFirestoreEmulator(firestore, hostname, Number(port), { mockUserToken });
    return firestore;
  }

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host: hostname, port: Number(port), rules },
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(async () => {
    await environment.cleanup();
    await Promise.all(getApps().map(deleteApp));
  });

  return {
    owner: createClient('owner', { sub: 'user-1' }),
    otherUser: createClient('otherUser', { sub: 'user-2' }),
    signedOut: createClient('signedOut'),
    // The emulator's administrator token, to which rules do not apply.
    server: createClient('server', 'owner'),
  };
}

/** Returns a trip or catch as a phone writes it. */
export function buildDocument(record: object) {
  return { syncedAt: serverTimestamp(), ...record, syncState: undefined };
}

/** Writes the documents atomically. */
export function writeDocuments(
  client: Firestore,
  documentByPath: Record<string, object>,
): Promise<void> {
  const batch = writeBatch(client);
  for (const [path, document] of Object.entries(documentByPath))
    batch.set(doc(client, path), document);
  return batch.commit();
}
