import { findRegulations } from '@saltchuck/domain';
import { buildSpecies } from '@saltchuck/domain/testing';

import { loadContent } from './loadContent';
import { CLOSURES_HEADER, loadTestRelease, REGULATIONS_HEADER } from './testing/files';

describe('loadRelease', () => {
  it('replaces a file with the one in a later directory', async () => {
    const { content } = await loadTestRelease({ 'source.json': '{"name":"DFO"}' });

    expect(content.source).toEqual({ name: 'DFO' });
  });

  it('returns content in which findRegulations finds the row of a subarea', async () => {
    const { content } = await loadTestRelease({
      'regulations.csv': `${REGULATIONS_HEADER}\ncoho,17-1,open,2,,4\ncoho,17-2,open,1,,2`,
    });
    const query = { speciesId: 'coho', areaId: '17', subareaId: '17-2', date: '2026-08-15' };

    expect(findRegulations(content, query)).toMatchObject([{ dailyLimit: 1 }]);
  });

  it('orders species by sortIndex', async () => {
    const { content } = await loadTestRelease({
      'species/lingcod.json': JSON.stringify({ ...buildSpecies(), sortIndex: 0.5 }),
    });

    expect(content.species.slice(0, 3).map(({ id }) => id)).toEqual(['chinook', 'lingcod', 'coho']);
  });

  it('returns the bytes of an image under a URL with its hash', async () => {
    const { content, images } = await loadTestRelease({ 'maps/17.webp': 'RIFF0000WEBPmap' });

    const { mapImageUrl, mapByteCount } = content.areas[0];
    expect(mapImageUrl).toMatch(/^map-17\.[0-9a-f]{16}\.webp$/);
    expect(mapByteCount).toBe(15);
    expect(images.get(mapImageUrl).toString()).toBe('RIFF0000WEBPmap');
  });

  it('rejects a waterPath that is not path data', async () => {
    const bounds = { west: -124, south: 49, east: -123.5, north: 49.5, waterPath: 'M0' };

    await expect(
      loadTestRelease({ 'maps/bounds.json': JSON.stringify({ 17: bounds }) }),
    ).rejects.toThrow(/bounds\.json.*waterPath/);
  });

  it('splits the location of an aggregate limit into areas and subareas', async () => {
    const { content } = await loadTestRelease({
      'aggregate-limits.csv':
        'label,species,areas,period,max_count\nInside,lingcod,17 and 18-2,Season,10',
    });

    expect(content.aggregateLimits).toEqual([
      {
        label: 'Inside',
        speciesIds: ['lingcod'],
        areaIds: ['17'],
        subareaIds: ['18-2'],
        period: 'season',
        maxCount: 10,
      },
    ]);
  });

  it('lists the errors of every file', async () => {
    const result = loadTestRelease({
      'regulations.csv': `${REGULATIONS_HEADER}\ncoho,17-Dec,closed`,
      'closures.csv': `${CLOSURES_HEADER}\na,A,closure,other,coho,17,,04/05/2027`,
    });

    await expect(result).rejects.toThrow(
      /regulations.csv.*"17-Dec".*\n.*closures.csv.*"04\/05\/2027"/,
    );
  });

  it.each([
    ['source.json', '{"name":', 'source.json: File is not valid JSON'],
    ['places.json', '[{"name":"A","lat":99,"lon":0}]', 'property [0].lat, value 99'],
    ['maps/bounds.json', '{}', 'Area "17" is missing'],
    ['maps/17.webp', 'PNG', 'not a WebP image'],
    ['stamps/new.webp', '', 'Expected a season'],
  ])('rejects an invalid %s', async (fileName, contents, expectedMessage) => {
    await expect(loadTestRelease({ [fileName]: contents })).rejects.toThrow(expectedMessage);
  });
});

describe('loadContent', () => {
  it('rejects a missing directory', async () => {
    await expect(loadContent(['content', 'missing'])).rejects.toThrow(
      'missing: Directory not found',
    );
  });
});
