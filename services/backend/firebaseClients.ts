import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';
import { z } from 'zod';

export const firebaseSettingsSchema = z.object({
  apiKey: z.string().min(1),
  projectId: z.string().min(1),
  /** The base URL of the Cloud Functions, without a trailing slash. */
  functionsUrl: z.string().regex(/^https?:\/\/\S*[^/]$/),
});
export type FirebaseSettings = z.infer<typeof firebaseSettingsSchema>;

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  functionsUrl: string;
}

export function createFirebaseClients(
  { apiKey, projectId, functionsUrl }: FirebaseSettings,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp({ apiKey, projectId });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
    functionsUrl,
  };
}
