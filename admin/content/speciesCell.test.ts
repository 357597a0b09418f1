import { buildContent } from '@saltchuck/domain/testing';

import { createSpeciesCell } from './speciesCell';

const speciesCell = createSpeciesCell(buildContent().species);

describe('createSpeciesCell', () => {
  it.each([
    ['Salmon, coho', ['chinook', 'coho', 'pink']],
    ['coho chinook', ['chinook', 'coho']],
    ['Dungeness Crab and bivalves', ['dungeness-crab', 'manila-clam']],
  ])('parses %s', (text, expected) => {
    expect(speciesCell.parse(text)).toEqual(expected);
  });

  it('reports each unknown name', () => {
    expect(speciesCell.safeParse('chinok; coho; trout').error.issues).toMatchObject([
      { message: 'Unknown species or group "chinok".' },
      { message: 'Unknown species or group "trout".' },
    ]);
  });
});
