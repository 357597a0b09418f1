import { createMemoryFileStore } from '@/tests/support/simulatedPhone';

import { createFakeMediaStore } from './fakeMediaStore';

const KEY = 'users/user-1/photos/photo-1.jpg';
const BYTES = new Uint8Array([1, 2, 3]);

it.each([
  ['keeps', 'users/user-1', BYTES],
  ['removes', 'device', undefined],
])('%s a photo when the storage scope %s is erased', async (_outcome, scopeName, expectedBytes) => {
  const fileStore = createMemoryFileStore();
  const mediaStore = createFakeMediaStore(fileStore);
  await mediaStore.put(KEY, BYTES);

  await fileStore.deleteDirectory(scopeName);

  expect(await mediaStore.get(KEY)).toEqual(expectedBytes);
});
