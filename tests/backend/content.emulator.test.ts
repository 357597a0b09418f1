import { FUNCTIONS_URL } from '../../dev/stackConfig';
import { callFunction } from './support';

async function fetchSharedSection() {
  const { manifest } = await callFunction('getContent', { sectionHashes: [] });
  const [hash] = manifest.sectionHashes;
  const { sectionJsonByHash } = await callFunction('getContent', { sectionHashes: [hash] });
  return JSON.parse(sectionJsonByHash[hash]);
}

describe('getContent', () => {
  it('returns a requested section without an ID token', async () => {
    expect((await fetchSharedSection()).species).toHaveLength(26);
  });

  it.each([
    ['0000000000000000', 'contentNotFound'],
    ['../users/user-1', 'invalidRequest'],
  ])('refuses the hash %s', async (hash, reason) => {
    await expect(callFunction('getContent', { sectionHashes: [hash] })).rejects.toMatchObject({
      reason,
    });
  });
});

describe('getContentImage', () => {
  it('serves WebP bytes with CORS and immutable caching', async () => {
    const { stamps } = await fetchSharedSection();

    const response = await fetch(`${FUNCTIONS_URL}/getContentImage/${stamps[0].imageUrl}`, {
      headers: { Origin: 'http://localhost:8081' },
    });

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'access-control-allow-origin': expect.any(String),
      'cache-control': 'public, max-age=31536000, immutable',
      'content-type': 'image/webp',
    });
    expect(Buffer.from(await response.arrayBuffer()).toString('ascii', 8, 12)).toBe('WEBP');
  });

  it.each(['missing.0000000000000000.webp', 'users%2Fuser-1', ''])(
    'returns an uncached 404 for "%s"',
    async (imageUrl) => {
      const response = await fetch(`${FUNCTIONS_URL}/getContentImage/${imageUrl}`);

      expect([response.status, response.headers.get('cache-control')]).toEqual([404, null]);
    },
  );
});
