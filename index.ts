import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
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
const clients = createFirebaseClients(settings, getReactNativePersistence(AsyncStorage));

registerRootComponent(
  createApp({
    ...deviceServices,
    backend: createBackend(clients),
    logbookRemote: createFirestoreLogbookRemote(clients.firestore),
    mediaStore: createFirestoreMediaStore(clients.firestore),
    pushService: createExpoPushService(),
  }),
);
