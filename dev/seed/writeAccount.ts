import {
  COLLECTIONS,
  type Catch,
  type Licence,
  type Reminder,
  type SurveyAssignment,
  type TripDocument,
  type User,
} from '@saltchuck/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { adminAuth, adminFirestore } from './emulatorAdmin';

/** Documents by the name of their collection under `users/{userId}`. */
export interface UserDocuments {
  licences: Licence[];
  trips: TripDocument[];
  catches: Catch[];
  surveyAssignments: SurveyAssignment[];
  reminders: Reminder[];
}

export interface SeededAccount extends UserDocuments {
  user: User;
}

const SYNCED_COLLECTIONS = ['trips', 'catches'];

/** Creates or replaces `documents`, bypassing the security rules. */
export async function writeUserDocuments(
  userId: string,
  documents: Partial<UserDocuments>,
): Promise<void> {
  const userReference = adminFirestore.collection(COLLECTIONS.users).doc(userId);
  const batch = adminFirestore.batch();
  for (const [name, records] of Object.entries(documents)) {
    const syncedAt = SYNCED_COLLECTIONS.includes(name) ? FieldValue.serverTimestamp() : undefined;
    for (const record of records) {
      batch.set(userReference.collection(name).doc(record.id), { ...record, syncedAt });
    }
  }
  await batch.commit();
}

export async function writeAccount(
  user: User,
  documents: Partial<UserDocuments>,
): Promise<SeededAccount> {
  await adminAuth.createUser({ uid: user.id, email: user.email, emailVerified: true });
  await adminFirestore.collection(COLLECTIONS.users).doc(user.id).set(user);
  if (user.guideCertNumber) {
    await adminFirestore
      .doc(`certificateBindings/${user.guideCertNumber}`)
      .set({ userId: user.id });
  }
  await writeUserDocuments(user.id, documents);
  return {
    user,
    licences: [],
    trips: [],
    catches: [],
    surveyAssignments: [],
    reminders: [],
    ...documents,
  };
}
