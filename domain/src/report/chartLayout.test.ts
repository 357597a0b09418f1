import { computeChartColumns } from './chartLayout';

/** The bars have 100 units between the margins. */
const SIZE = { width: 100, height: 148 };

function computeSegments(...counts) {
  const months = counts.map(([kept, released]) => ({ kept, released, total: kept + released }));
  return computeChartColumns(months, SIZE).map(({ segments }) => segments);
}

describe('computeChartColumns', () => {
  it('stacks released above kept in proportion', () => {
    expect(computeSegments([1, 3])[0]).toMatchObject([
      { type: 'kept', rect: { y: 99, height: 25 } },
      { type: 'released', rect: { y: 22, height: 75 } },
    ]);
  });

  it('gives a small count the minimum height', () => {
    expect(computeSegments([1, 0], [1000, 0])[0]).toMatchObject([{ rect: { height: 3 } }]);
  });

  it('returns a finite empty segment when every total is 0', () => {
    expect(computeSegments([0, 0])[0]).toMatchObject([{ type: 'empty', rect: { y: 121 } }]);
  });
});
