import {
  COLLECTIONS,
  licenceSchema,
  reminderSchema,
  surveyAssignmentSchema,
  USER_COLLECTIONS,
  type Licence,
  type Reminder,
  type SurveyAssignment,
} from '@saltchuck/domain';
import { withTimeout } from 'es-toolkit/promise';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { collection, doc, getDocs, updateDoc } from 'firebase/firestore/lite';
import type { z } from 'zod';

import { createFunctionCaller, type FunctionCaller } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { REQUEST_TIMEOUT_MS } from './requestTimeout';

/** Every method that uses the network rejects after `REQUEST_TIMEOUT_MS`. */
export interface Backend {
  callFunction: FunctionCaller;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** Reports the id of the Firebase user, or `undefined`. Returns the unsubscribe function. */
  onAuthChange(listener: (userId: string | undefined) => void): () => void;
  downloadImage(imageUrl: string): Promise<Uint8Array>;
  setEnhancedOptIn(userId: string, enhancedOptIn: boolean): Promise<void>;
  listLicences(userId: string): Promise<Licence[]>;
  listSurveyAssignments(userId: string): Promise<SurveyAssignment[]>;
  listReminders(userId: string): Promise<Reminder[]>;
}

async function downloadWebp(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  const contentType = response.headers.get('content-type');
  if (!response.ok || contentType !== 'image/webp') {
    throw new Error(`GET ${url} returned status ${response.status} and type ${contentType}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

export function createBackend(getClients: () => FirebaseClients): Backend {
  async function listUserDocuments<Value>(
    userId: string,
    collectionName: string,
    schema: z.ZodType<Value>,
  ): Promise<Value[]> {
    const reference = collection(getClients().firestore, COLLECTIONS.users, userId, collectionName);
    const snapshot = await withTimeout(() => getDocs(reference), REQUEST_TIMEOUT_MS);
    return snapshot.docs.map((document) => schema.parse(document.data()));
  }

  return {
    callFunction: createFunctionCaller(getClients),
    async signIn(customToken) {
      await withTimeout(
        () => signInWithCustomToken(getClients().auth, customToken),
        REQUEST_TIMEOUT_MS,
      );
    },
    signOut: () => signOut(getClients().auth),
    onAuthChange: (listener) =>
      onAuthStateChanged(getClients().auth, (user) => listener(user?.uid)),
    downloadImage: (imageUrl) =>
      withTimeout(
        () => downloadWebp(`${getClients().functionsUrl}/getContentImage/${imageUrl}`),
        REQUEST_TIMEOUT_MS,
      ),
    setEnhancedOptIn(userId, enhancedOptIn) {
      const reference = doc(getClients().firestore, COLLECTIONS.users, userId);
      return withTimeout(() => updateDoc(reference, { enhancedOptIn }), REQUEST_TIMEOUT_MS);
    },
    listLicences: (userId) => listUserDocuments(userId, USER_COLLECTIONS.licences, licenceSchema),
    listSurveyAssignments: (userId) =>
      listUserDocuments(userId, USER_COLLECTIONS.surveyAssignments, surveyAssignmentSchema),
    listReminders: (userId) =>
      listUserDocuments(userId, USER_COLLECTIONS.reminders, reminderSchema),
  };
}
