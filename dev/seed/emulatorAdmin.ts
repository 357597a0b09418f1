import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../stackConfig';

// Set here so that a process started outside `firebase emulators:exec` also uses the emulators.
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.auth}`;
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;
process.env.METADATA_SERVER_DETECTION = 'none';

const app = initializeApp({ projectId: PROJECT_ID }, 'seed');

export const adminAuth = getAuth(app);

export const adminFirestore = getFirestore(app);
adminFirestore.settings({ ignoreUndefinedProperties: true });
