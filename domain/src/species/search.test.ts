import { buildSpecies } from '../testing/builders';
import { searchSpecies } from './search';

const species = [
  buildSpecies({ id: 'chinook', shortName: 'Chinook', aliases: ['spring'] }),
  buildSpecies({ id: 'greenling', shortName: 'Greenling' }),
  buildSpecies({ id: 'lingcod', shortName: 'Lingcod', aliases: ['ling'] }),
  buildSpecies({ id: 'yelloweye', shortName: 'Yelloweye', aliases: ['red snapper'] }),
];

describe('searchSpecies', () => {
  it.each([
    ['spring', ['chinook']],
    ['Springs ', ['chinook']],
    ['ling', ['lingcod', 'greenling']],
    ['RED-snapper', ['yelloweye']],
    ['yellow eye', ['yelloweye']],
    ['ing', ['greenling', 'lingcod', 'chinook']],
    ['marlin', []],
    [' ', ['chinook', 'greenling', 'lingcod', 'yelloweye']],
  ])('ranks the matches of %j', (text, expectedIds) => {
    expect(searchSpecies(species, text).map((result) => result.species.id)).toEqual(expectedIds);
  });

  it('matches words that occur in different names', () => {
    const chinook = buildSpecies({ commonName: 'Chinook salmon', aliases: ['king'] });

    expect(searchSpecies([chinook], 'king salmon')).toHaveLength(1);
  });

  it('returns the alias only when an alias is the best match', () => {
    expect(searchSpecies(species, 'snapper')[0].alias).toBe('red snapper');
    expect(searchSpecies(species, 'lin')[0].alias).toBeUndefined();
  });
});
