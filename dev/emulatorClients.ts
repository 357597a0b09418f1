import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
} from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { Platform } from 'react-native';

import { createFirebaseClients, type FirebaseClients } from '@/services/backend/firebaseClients';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './stackConfig';

export function createEmulatorClients(): FirebaseClients {
  // On a phone, the emulators are on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  const clients = createFirebaseClients(
    {
      apiKey: 'emulator',
      projectId: PROJECT_ID,
      functionsUrl: `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`,
    },
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  );
  connectAuthEmulator(clients.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
  return clients;
}
