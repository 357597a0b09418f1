import { readdirSync, readFileSync } from 'node:fs';

import { MARK_RING_RADIUS, PIN_RADIUS, computePinLayout } from './pinLayout';

const publishedSpecies = readdirSync('content/species')
  .filter((name) => name.endsWith('.json'))
  .map((name) => JSON.parse(readFileSync(`content/species/${name}`, 'utf8')));

function measureDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function measureLeaderClearance({ pin, mark }, point) {
  const distances = Array.from({ length: 101 }, (_, percent) =>
    measureDistance(point, {
      x: pin.x + ((mark.x - pin.x) * percent) / 100,
      y: pin.y + ((mark.y - pin.y) * percent) / 100,
    }),
  );
  return Math.min(...distances);
}

function hasCollision(placements) {
  return placements.some((first) =>
    placements
      .filter((second) => second !== first)
      .some(
        (second) =>
          measureDistance(first.pin, second.pin) <= 2 * PIN_RADIUS ||
          measureLeaderClearance(first, second.mark) <= MARK_RING_RADIUS,
      ),
  );
}

describe('computePinLayout', () => {
  it.each([312, 382])('keeps the pins and leaders of all species apart at width %i', (width) => {
    const collidingIds = publishedSpecies
      .filter(({ keyMarks }) =>
        hasCollision(computePinLayout(keyMarks, { width, height: width / 2 })),
      )
      .map(({ id }) => id);

    expect(publishedSpecies).not.toHaveLength(0);
    expect(collidingIds).toEqual([]);
  });

  it('spreads coincident marks at an edge within the width', () => {
    const placements = computePinLayout(
      [
        { x: 1, y: 0 },
        { x: 1, y: 0 },
      ],
      { width: 400, height: 200 },
    );

    expect(placements.map(({ pin }) => pin)).toEqual([
      { x: 354, y: -12 },
      { x: 388, y: -12 },
    ]);
  });
});
