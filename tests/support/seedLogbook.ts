import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Catch, TripDocument } from '@saltchuck/domain';

import { logbookServer } from './logbookServer';
import { buildLogbookStorageItems } from './logbookStorageItems';

/** Stores `trips` and `catches` on the phone and the server. Call it before the app loads. */
export async function seedLogbook(trips: TripDocument[], catches: Catch[] = []): Promise<void> {
  await AsyncStorage.multiSet(buildLogbookStorageItems(trips, catches));
  if (trips[0]) logbookServer.remote.writeLogbook(trips[0].userId, { trips, catches });
}
