import '@expo/metro-runtime';

import { once } from 'es-toolkit/function';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { createApp } from '@/App';
import { deviceServices } from '@/deviceServices';
import { createBackend } from '@/services/backend/backend';
import { createFirestoreLogbookRemote } from '@/services/backend/firestoreLogbookRemote';

import { createEmulatorClients } from './emulatorClients';
import { createFakeMediaStore } from './fakes/fakeMediaStore';
import { addFakePushBanner } from './fakes/FakePushBanner';
import { createFakePushService } from './fakes/fakePushService';
import { previewServices } from './preview/previewServices';

// Already on for a phone. In a browser too, it takes the inactive tabs out of the layout.
enableScreens();

const device = Platform.OS === 'web' ? previewServices : deviceServices;
const getClients = once(createEmulatorClients);
const pushService = createFakePushService();

const App = createApp({
  ...device,
  backend: createBackend(getClients),
  logbookRemote: createFirestoreLogbookRemote(() => getClients().firestore),
  mediaStore: createFakeMediaStore(device.fileStore),
  pushService,
});

registerRootComponent(addFakePushBanner(pushService, App));
