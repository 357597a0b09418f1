import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { once } from 'es-toolkit/function';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';

import { createApp } from './App';
import { deviceServices } from './deviceServices';
import { createBackend } from './services/backend/backend';
import { createFirebaseClients, firebaseSettingsSchema } from './services/backend/firebaseClients';
import { createFirestoreLogbookRemote } from './services/backend/firestoreLogbookRemote';
import { createFirestoreMediaStore } from './services/backend/firestoreMediaStore';
import { createExpoPushService } from './services/device/expoPushService';

const settings = firebaseSettingsSchema.parse({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
});
// Firebase starts with the first request, after the first screen shows.
const getClients = once(() =>
  createFirebaseClients(settings, getReactNativePersistence(AsyncStorage)),
);

registerRootComponent(
  createApp({
    ...deviceServices,
    backend: createBackend(getClients),
    logbookRemote: createFirestoreLogbookRemote(() => getClients().firestore),
    mediaStore: createFirestoreMediaStore(() => getClients().firestore),
    pushService: createExpoPushService(),
  }),
);
