import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildClosure, buildContent } from '@saltchuck/domain/testing';

import { serveContent } from '@/tests/support/fakeBackend';
import { launchStores } from '@/tests/support/launchStores';

const firstContent = buildContent({ closures: [buildClosure({ id: 'old' })] });
const secondContent = buildContent({
  updatedAt: '2026-08-16T16:00:00.000Z',
  closures: [
    buildClosure({ id: 'old' }),
    buildClosure({ id: 'new' }),
    buildClosure({ id: 'new', areaId: '18' }),
  ],
});

async function launchContent(options) {
  const { appStore, server } = await launchStores(options);
  const { content, images } = appStore.getState().deviceGroup.stores;
  const requests = server.calls
    .filter(({ name }) => name === 'getContent')
    .map(({ request }) => request);
  return { ...content.getState(), images: images.getState(), requests };
}

function serveWithLastSectionTruncated({ sectionHashes }) {
  const response = serveContent(secondContent, sectionHashes);
  if (sectionHashes.length > 0) response.sectionJsonByHash[sectionHashes.at(-1)] = '{"type":';
  return response;
}

describe('content store', () => {
  beforeEach(() => launchContent({ content: firstContent }));

  it('opens the stored release offline', async () => {
    const { release } = await launchContent({ network: 'offline' });

    expect(release.content).toEqual(firstContent);
  });

  it('checks an unchanged release in one request', async () => {
    const { requests } = await launchContent({ content: firstContent });

    expect(requests).toEqual([{ sectionHashes: [] }]);
  });

  it('advances checkedAt when the release is unchanged', async () => {
    const { release } = await launchContent({
      content: firstContent,
      now: '2026-09-01T00:00:00.000Z',
    });

    expect(release.checkedAt).toBe('2026-09-01T00:00:00.000Z');
  });

  it('replaces a checkedAt in the future with the publication time', async () => {
    await launchContent({ content: firstContent, now: '2027-09-01T00:00:00.000Z' });

    const { release } = await launchContent({
      network: 'offline',
      now: '2026-09-01T00:00:00.000Z',
    });

    expect(release.checkedAt).toBe('2026-08-15T16:00:00.000Z');
  });

  it('retries a failed check after 5 s', async () => {
    const { appStore, server } = await launchStores({ content: secondContent, network: 'offline' });
    server.network = 'online';

    await jest.advanceTimersByTimeAsync(5_000);

    const { release } = appStore.getState().deviceGroup.stores.content.getState();
    expect(release.newClosureIds).toEqual(['new']);
  });

  it('downloads only the changed sections', async () => {
    const { requests } = await launchContent({ content: secondContent });

    expect(requests.flatMap(({ sectionHashes }) => sectionHashes)).toHaveLength(2);
  });

  it('marks the closures that arrived with the update', async () => {
    const { release } = await launchContent({ content: secondContent });

    expect(release.newClosureIds).toEqual(['new']);
  });

  it('removes the sections that the new release does not use', async () => {
    await launchContent({ content: secondContent });

    const keys = await AsyncStorage.getAllKeys();
    expect(keys.filter((key) => key.includes('content/sections/'))).toHaveLength(5);
  });

  it('keeps the previous release and its checkedAt after an interrupted download', async () => {
    await launchContent({
      now: '2026-09-01T00:00:00.000Z',
      handlers: { getContent: serveWithLastSectionTruncated },
    });

    const { release } = await launchContent({ network: 'offline' });

    expect(release).toMatchObject({ content: firstContent, checkedAt: '2026-08-15T16:00:00.000Z' });
  });

  it('resumes an interrupted download', async () => {
    await launchContent({ handlers: { getContent: serveWithLastSectionTruncated } });

    const { requests } = await launchContent({ content: secondContent });

    expect(requests.flatMap(({ sectionHashes }) => sectionHashes)).toHaveLength(1);
  });

  it('has no release when a stored section is unreadable', async () => {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.setItem(
      keys.findLast((key) => key.includes('content/sections/')),
      '{',
    );

    const { release } = await launchContent({ network: 'offline' });

    expect(release).toBeUndefined();
  });

  it('keeps the species pictures for offline use', async () => {
    const { images } = await launchContent({ network: 'offline' });

    expect(images.savedImageByName['species-lingcod'].uri).toBe(
      'file:///mock/document/device/images/species-lingcod.0123456789abcdef.webp',
    );
  });

  it('replaces a picture whose hash changed', async () => {
    const imageUrl = 'stamp-2026-27.ffffffffffffffff.webp';
    await launchContent({ content: buildContent({ stamps: [{ season: '2026-27', imageUrl }] }) });

    const { images } = await launchContent({ network: 'offline' });

    expect(images.savedImageByName['stamp-2026-27'].imageUrl).toBe(imageUrl);
  });
});
