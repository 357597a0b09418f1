import { buildClosure, buildContent } from '@saltchuck/domain/testing';
import { difference } from 'es-toolkit/array';

import { serializeRelease } from './serializeRelease';
import { loadTestRelease, REGULATIONS_HEADER } from './testing/files';

async function computeSectionHashes(rows) {
  const release = await loadTestRelease({ 'regulations.csv': `${REGULATIONS_HEADER}\n${rows}` });
  return serializeRelease(release).sectionHashes;
}

describe('serializeRelease', () => {
  it('changes one section when a row for one area is inserted and the others are reordered', async () => {
    const previousHashes = await computeSectionHashes('coho,all,closed\npink,all,closed');

    const hashes = await computeSectionHashes(
      'halibut,18,closed\npink,all,closed\ncoho,all,closed',
    );

    expect(difference(hashes, previousHashes)).toHaveLength(1);
  });

  it('lists each section and image over 900 KB', () => {
    const content = buildContent({
      closures: [buildClosure({ description: 'é'.repeat(450_000) })],
    });
    const images = new Map([['map-17.webp', Buffer.alloc(900_001)]]);

    expect(() => serializeRelease({ content, images })).toThrow(
      'Regulations and closures of Area 17: Size is 901 KB. The limit is 900 KB.\nImage map-17.webp: Size is 901 KB.',
    );
  });
});
