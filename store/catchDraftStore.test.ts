import { MINUTE_MS } from '@saltchuck/domain';
import { buildUser } from '@saltchuck/domain/testing';
import { File, Paths } from 'expo-file-system';

import { documentFileStore } from '@/services/device/fileStore';
import { launchStores } from '@/tests/support/launchStores';

const user = buildUser();

function createCacheFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

describe('temporary files', () => {
  it.each([
    ['keeps', 59, true],
    ['deletes', 61, false],
  ])('launch %s a camera file that is %i minutes old', async (_outcome, ageMinutes, expected) => {
    const file = createCacheFile('ImagePicker/original.jpg');
    const now = new Date(file.lastModified + ageMinutes * MINUTE_MS).toISOString();

    await launchStores({ user, now });

    expect(file.exists).toBe(expected);
  });

  it.each(['signOut', 'deleteAccount'])('%s deletes photos and PDFs', async (actionName) => {
    const { appStore } = await launchStores({ user });
    const files = ['ImagePicker/a.jpg', 'ImageManipulator/a.jpg', 'Print/a.pdf'].map(
      createCacheFile,
    );

    await appStore.getState()[actionName]();

    expect(files.map((file) => file.exists)).toEqual([false, false, false]);
  });

  it('signOut resolves when they cannot be deleted', async () => {
    const { appStore } = await launchStores({ user });
    jest.spyOn(documentFileStore, 'deleteTemporaryFiles').mockRejectedValueOnce(new Error('EIO'));

    await expect(appStore.getState().signOut()).resolves.toBeUndefined();
  });
});
