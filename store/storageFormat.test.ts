import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildUuid } from '@saltchuck/domain/testing';

import { documentFileStore } from '@/services/device/fileStore';
import fixture from '@/tests/fixtures/storageFormat1.json';
import { launchStores } from '@/tests/support/launchStores';
import { logbookServer } from '@/tests/support/logbookServer';
import { notificationCenter } from '@/tests/support/mockNotifications';

const items = Object.entries(fixture.itemByKey).map(([key, item]) => [key, JSON.stringify(item)]);
const getStoredValue = (key) => fixture.itemByKey[key].value;
const getStoredEntry = (index) => getStoredValue(`users/user-1/trips/${buildUuid(index)}`);

async function launchOffline() {
  const { appStore } = await launchStores({ network: 'offline' });
  const { deviceGroup, userGroup } = appStore.getState();
  return { ...deviceGroup.stores, ...userGroup.stores };
}

describe('storage format 1', () => {
  beforeEach(async () => {
    notificationCenter.permission.granted = true;
    await AsyncStorage.multiSet(items);
    for (const key of fixture.fileKeys) await documentFileStore.writeBytes(key, new Uint8Array(1));
  });

  it('sets nothing aside and writes only the completed evict task in an offline launch', async () => {
    await launchOffline();

    const writtenValues = AsyncStorage.setItem.mock.calls.map(([, text]) => JSON.parse(text).value);
    expect(writtenValues).toEqual([{ ...getStoredEntry(7), photoTaskByKey: {} }]);
    expect(await AsyncStorage.getAllKeys()).toEqual(Object.keys(fixture.itemByKey));
  });

  it('reads every key and sets none aside in an online launch', async () => {
    await launchStores();

    const readKeys = jest.mocked(AsyncStorage.multiGet).mock.calls.flatMap(([keys]) => keys);
    expect(readKeys).toEqual(expect.arrayContaining(Object.keys(fixture.itemByKey)));
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('/unreadable/'),
    );
  });

  it.each([
    ['account', getStoredValue('users/user-1/account')],
    ['preferences', { preferences: getStoredValue('device/preferences') }],
    ['content', { release: getStoredValue('device/content/release') }],
    [
      'images',
      {
        savedImageByName: { 'stamp-2026-27': { imageUrl: 'stamp-2026-27.0123456789abcdef.webp' } },
      },
    ],
    [
      'forecast',
      { place: { name: 'Nanaimo' }, forecasts: getStoredValue('device/weather/forecasts') },
    ],
    [
      'licence',
      {
        licences: [getStoredValue('users/user-1/licences/licence-1')],
        revokedNumbers: ['2531774082'],
      },
    ],
    [
      'catchDrafts',
      { restoredDrafts: [getStoredValue(`users/user-1/catchDrafts/${buildUuid(1020)}`)] },
    ],
    [
      'survey',
      {
        ...getStoredValue('users/user-1/surveys'),
        draftByAssignmentId: {
          'assignment-1': getStoredValue('users/user-1/surveyDrafts/assignment-1'),
        },
      },
    ],
  ])('restores the %s store', async (storeName, expectedState) => {
    const stores = await launchOffline();

    expect(stores[storeName].getState()).toMatchObject(expectedState);
  });

  it('restores the undeleted trips with their states', async () => {
    const { trips } = (await launchOffline()).logbook.getState();

    expect(trips).toMatchObject([
      { date: '2026-08-08', syncState: 'local', guideStatus: 'failed' },
      { date: '2026-08-07', syncState: 'synced' },
      { date: '2026-08-05', syncState: 'local' },
      { date: '2026-08-03', syncState: 'local' },
      { date: '2026-08-03', syncState: 'synced', guideStatus: 'submitted' },
      { date: '2026-08-02', syncState: 'conflict' },
      { ...getStoredEntry(1).trip.current, syncState: 'synced' },
    ]);
  });

  it('restores every field of a catch', async () => {
    const { catchesByTripId } = (await launchOffline()).logbook.getState();

    expect(catchesByTripId[buildUuid(1)]).toMatchObject([getStoredEntry(1).catches[0].current]);
  });

  it('restores version conflicts and orphaned catches', async () => {
    const { conflictsByTripId } = (await launchOffline()).logbook.getState();

    expect(conflictsByTripId).toMatchObject({
      [buildUuid(2)]: { versionConflicts: [{ other: { anglers: 2 } }, { other: { count: 2 } }] },
      [buildUuid(4)]: { tripStatus: 'deleted', orphanedCatches: [{ speciesId: 'coho' }] },
    });
  });

  it('uploads the queued photo', async () => {
    await launchStores();

    expect([...logbookServer.mediaStore.fileByKey.keys()]).toEqual([
      'users/user-1/photos/queued.jpg',
    ]);
  });
});
