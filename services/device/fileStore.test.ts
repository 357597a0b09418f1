import { File, Paths } from 'expo-file-system';

import { documentFileStore as fileStore } from './fileStore';

const KEY = 'users/user-1/photos/a.jpg';

it('creates the parent directories of a new file', async () => {
  await fileStore.writeBytes(KEY, Uint8Array.of(1, 2));

  expect(await fileStore.readBytes(KEY)).toEqual(Uint8Array.of(1, 2));
});

it('overwrites a file and leaves no temporary file', async () => {
  await fileStore.writeBytes(KEY, Uint8Array.of(1, 2));

  const uri = await fileStore.writeBytes(KEY, Uint8Array.of(3));

  expect(await fileStore.readBytes(KEY)).toEqual(Uint8Array.of(3));
  expect(await fileStore.listFiles('users/user-1/photos')).toEqual([{ name: 'a.jpg', uri }]);
});

it('keeps the previous bytes when a write fails', async () => {
  await fileStore.writeBytes(KEY, Uint8Array.of(1, 2));
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileStore.writeBytes(KEY, Uint8Array.of(3))).rejects.toThrow('ENOSPC');

  expect(await fileStore.readBytes(KEY)).toEqual(Uint8Array.of(1, 2));
});

it('keeps an imported file after its source is deleted', async () => {
  const sourceFile = new File(Paths.cache, 'picked.jpg');
  sourceFile.create();
  sourceFile.write(Uint8Array.of(7));

  await fileStore.importFile(KEY, sourceFile.uri);
  sourceFile.delete();

  expect(await fileStore.readBytes(KEY)).toEqual(Uint8Array.of(7));
});

it('deletes a directory recursively', async () => {
  await fileStore.writeBytes(KEY, Uint8Array.of(1));

  await fileStore.deleteDirectory('users/user-1');

  expect(await fileStore.getUri(KEY)).toBeUndefined();
});

it.each([
  ['getUri', undefined],
  ['readBytes', undefined],
  ['listFiles', []],
  ['deleteFile', undefined],
  ['deleteDirectory', undefined],
])('%s resolves to %j for a missing key', async (methodName, expected) => {
  expect(await fileStore[methodName]('missing')).toEqual(expected);
});
