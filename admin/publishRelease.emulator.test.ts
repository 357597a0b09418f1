import { splitContent } from '@saltchuck/domain';
import { DocumentReference } from 'firebase-admin/firestore';

import { fetchManifest, fetchPublishedContent } from './fetchPublishedContent';
import { publishRelease } from './publishRelease';
import { CLOSURES_HEADER, loadTestRelease, WEBP_HEADER } from './testing/files';
import { setUpFirestore } from './testing/firestore';

const firestore = setUpFirestore('demo-admin-publish');
const CLOSURE_FILES = {
  'closures.csv': `${CLOSURES_HEADER}\na,A,closure,other,coho,17,,2026-06-01`,
};

describe('publishRelease', () => {
  let release;
  let manifest;

  beforeEach(async () => {
    release = await loadTestRelease();
    manifest = await publishRelease(firestore, release);
  });
  afterEach(() => jest.restoreAllMocks());

  it('stores the sections and images', async () => {
    const content = await fetchPublishedContent(firestore);
    const image = await firestore.doc(`contentImages/${content.stamps[0].imageUrl}`).get();

    expect(splitContent(content)).toEqual(splitContent(release.content));
    expect(image.get('bytes').toString()).toBe(WEBP_HEADER);
  });

  it('keeps updatedAt for identical content', async () => {
    await publishRelease(firestore, await loadTestRelease());

    expect(await fetchManifest(firestore)).toEqual(manifest);
  });

  it('writes only the changed section and then the manifest', async () => {
    const setSpy = jest.spyOn(DocumentReference.prototype, 'set');

    await publishRelease(firestore, await loadTestRelease(CLOSURE_FILES));

    expect(setSpy.mock.contexts.map(({ parent }) => parent.id)).toEqual([
      'contentSections',
      'contentManifests',
    ]);
  });

  it('keeps the previous manifest when a write fails', async () => {
    jest.spyOn(DocumentReference.prototype, 'set').mockRejectedValueOnce(new Error('unavailable'));

    await expect(publishRelease(firestore, await loadTestRelease(CLOSURE_FILES))).rejects.toThrow(
      'unavailable',
    );

    expect(await fetchManifest(firestore)).toEqual(manifest);
  });
});
