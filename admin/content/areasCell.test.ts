import { buildArea } from '@saltchuck/domain/testing';

import { createAreasCell } from './areasCell';

const areasCell = createAreasCell([
  buildArea({ id: '12', subareas: ['12-1', '12-2', '12-14', '12-15'].map((id) => ({ id })) }),
  buildArea({ id: '13' }),
  buildArea({ id: '14' }),
  buildArea({ id: '109', subareas: [] }),
]);

describe('createAreasCell', () => {
  it.each([
    ['12-14', [{ areaId: '12', subareaIds: ['12-14'] }]],
    ['Subarea 12–14', [{ areaId: '12', subareaIds: ['12-14'] }]],
    ['12 to 14', [{ areaId: '12' }, { areaId: '13' }, { areaId: '14' }]],
    [
      '12-1 to 12-14 and 109',
      [{ areaId: '12', subareaIds: ['12-1', '12-2', '12-14'] }, { areaId: '109' }],
    ],
    ['13-1,13-2', [{ areaId: '13' }]],
    ['13-1, 13', [{ areaId: '13' }]],
    ['ALL', [{ areaId: '12' }, { areaId: '13' }, { areaId: '14' }, { areaId: '109' }]],
  ])('parses %s', (text, expected) => {
    expect(areasCell.parse(text)).toEqual(expected);
  });

  it.each([
    ['14-Dec', 'converted this subarea to a date'],
    ['12/14/2026', 'converted this subarea to a date'],
    ['12-99', 'Unknown area or subarea'],
    ['12 except 12-14', 'Unknown area or subarea'],
    ['14 to 12', 'must ascend'],
    ['12-1 to 13-2', 'must ascend'],
  ])('rejects %s', (text, expectedMessage) => {
    expect(() => areasCell.parse(text)).toThrow(expectedMessage);
  });
});
