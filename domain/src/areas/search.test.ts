import { buildArea, buildContent } from '../testing/builders';
import { searchAreas } from './search';

const content = buildContent({
  areas: [
    buildArea({
      id: '17',
      name: 'Nanaimo',
      aliases: ['Gabriola Island', 'Newport'],
      region: 'South',
    }),
    buildArea({ id: '12', name: 'Port Hardy', region: 'North' }),
    buildArea({ id: '1', name: 'Masset', region: 'Haida Gwaii' }),
  ],
  places: [
    { name: 'Nanaimo', lat: 49.2, lon: -123.9 },
    { name: 'Ladysmith', lat: 49.1, lon: -123.8 },
  ],
});

const searchAreaIds = (text) => searchAreas(content, text).map(({ area }) => area.id);

describe('searchAreas', () => {
  it.each(['17-2', '17 2', '17–2', ' 17 - 02 ', 'Subarea 17-2'])(
    'matches a subarea for "%s"',
    (text) => {
      expect(searchAreas(content, text)).toMatchObject([{ area: { id: '17' }, subareaId: '17-2' }]);
    },
  );

  it.each(['17', '17-', '17.2', 'area 17', 'Area 17, Nanaimo', ' NANAIMO '])(
    'matches only the area for "%s"',
    (text) => {
      expect(searchAreas(content, text)).toEqual([{ area: content.areas[0] }]);
    },
  );

  it.each([
    ['gabri', 'Gabriola Island'],
    ['lady smith', 'Ladysmith'],
  ])('returns the alias or place that matches "%s"', (text, alias) => {
    expect(searchAreas(content, text)).toEqual([{ area: content.areas[0], alias }]);
  });

  it('ranks an exact number before its prefix matches', () => {
    expect(searchAreaIds('1')).toEqual(['1', '12', '17']);
  });

  it('ranks a word prefix before a substring', () => {
    expect(searchAreaIds('port')).toEqual(['12', '17']);
  });

  it('matches a region', () => {
    expect(searchAreaIds('haida')).toEqual(['1']);
  });

  it.each(['', 'Area '])('returns every area in display order for "%s"', (text) => {
    expect(searchAreaIds(text)).toEqual(['17', '12', '1']);
  });

  it.each(['17-99', '99', 'toronto'])('returns nothing for "%s"', (text) => {
    expect(searchAreaIds(text)).toEqual([]);
  });
});
