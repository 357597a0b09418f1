import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

/** Returns the emulator's database for `projectId`, which is emptied before each test. */
export function setUpFirestore(projectId: `demo-${string}`): Firestore {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('FIRESTORE_EMULATOR_HOST is not set');
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);

  beforeEach(async () => {
    const collections = await firestore.listCollections();
    await Promise.all(collections.map((collection) => firestore.recursiveDelete(collection)));
  });
  afterAll(() => deleteApp(app));
  return firestore;
}
