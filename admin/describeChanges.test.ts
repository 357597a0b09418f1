import {
  buildClosure,
  buildContent,
  buildRectangle,
  buildRegulation,
} from '@saltchuck/domain/testing';

import { describeChanges } from './describeChanges';

describe('describeChanges', () => {
  it('summarizes a first release', () => {
    expect(describeChanges(undefined, buildContent())).toEqual([
      'First release. Areas: 2, species: 8, closures: 0.',
    ]);
  });

  it('ignores updatedAt', () => {
    const content = buildContent({ updatedAt: '2027-01-01T00:00:00.000Z' });

    expect(describeChanges(buildContent(), content)).toEqual([]);
  });

  it('lists added and removed closures', () => {
    const closure = buildClosure({
      id: 'bay',
      name: 'Bay',
      speciesIds: ['chinook', 'coho', 'pink'],
      subareaIds: ['17-2'],
      end: '2026-06-30',
    });

    expect(
      describeChanges(
        buildContent({ closures: [buildClosure()] }),
        buildContent({ closures: [closure] }),
      ),
    ).toEqual([
      'Added closure "Bay" (salmon; 2026-06-01 to 2026-06-30) in 17-2',
      'Removed closure "Five Finger Island" (coho; from 2026-06-01) in 17',
    ]);
  });

  it('merges the same change in several areas into one line', () => {
    const [published, content] = [2, 1].map((dailyLimit) =>
      buildContent({
        regulations: ['17', '18'].map((id) => buildRegulation({ id, areaId: id, dailyLimit })),
      }),
    );

    expect(describeChanges(published, content)).toEqual([
      'Changed regulation for Chinook (1 a day; all year) in all areas: daily_limit "2" → "1"',
    ]);
  });

  it('names a changed polygon without its coordinates', () => {
    const polygon = buildRectangle({ west: -124, south: 49, east: -123.9, north: 49.1 });
    const published = buildContent({ closures: [buildClosure()] });

    expect(
      describeChanges(published, buildContent({ closures: [buildClosure({ polygon })] })),
    ).toEqual(['Changed closure "Five Finger Island" (coho; from 2026-06-01) in 17: polygon']);
  });
});
