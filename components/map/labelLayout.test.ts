import fc from 'fast-check';

import {
  LABEL_SIZE,
  computeLabelLayout,
  type LabelPlacement,
  type LabelRequest,
} from './labelLayout';

const MAP_SIZE = { width: 400, height: 600 };

function buildLabel(x: number, y: number, radius = 2): LabelRequest {
  return {
    center: { x, y },
    anchors: [
      { x, y: y - radius, side: 'above' },
      { x, y: y + radius, side: 'below' },
    ],
  };
}

function doLabelsOverlap(first: LabelPlacement, second: LabelPlacement, scale: number) {
  const getTop = ({ y, side }: LabelPlacement) =>
    y * scale - (side === 'above' ? LABEL_SIZE.height : 0);
  return (
    Math.abs(first.x - second.x) * scale < LABEL_SIZE.width &&
    Math.abs(getTop(first) - getTop(second)) < LABEL_SIZE.height
  );
}

describe('computeLabelLayout', () => {
  it('puts the labels of adjacent shapes on opposite sides', () => {
    const labels = computeLabelLayout([buildLabel(200, 300), buildLabel(210, 300)], [], MAP_SIZE);

    expect(labels.map(({ side }) => side)).toEqual(['above', 'below']);
  });

  it('puts a label below its shape when an obstacle is above', () => {
    const labels = computeLabelLayout([buildLabel(200, 300)], [{ x: 200, y: 280 }], MAP_SIZE);

    expect(labels).toMatchObject([{ side: 'below' }]);
  });

  it('keeps a label off the shape of a later label', () => {
    const labels = computeLabelLayout([buildLabel(200, 300), buildLabel(200, 280)], [], MAP_SIZE);

    expect(labels.map(({ side }) => side)).toEqual(['below', 'above']);
  });

  it('sets minScale so that a label is inside the edge of the map', () => {
    const labels = computeLabelLayout([buildLabel(18, 300)], [], MAP_SIZE);

    expect(labels).toMatchObject([{ minScale: 3 }]);
  });

  it('omits the third label of identical shapes', () => {
    const labels = [1, 2, 3].map(() => buildLabel(200, 300));

    expect(computeLabelLayout(labels, [], MAP_SIZE)).toHaveLength(2);
  });

  it('never overlaps two labels above their minScale', () => {
    const coordinate = fc.integer({ min: 150, max: 250 });
    const shapes = fc.array(fc.tuple(coordinate, coordinate, fc.integer({ min: 1, max: 30 })));
    const zoomFactors = fc.constantFrom(1.001, 1.2, 2, 5);

    fc.assert(
      fc.property(shapes, zoomFactors, (tuples, zoomFactor) => {
        const labels = computeLabelLayout(
          tuples.map((tuple) => buildLabel(...tuple)),
          [],
          MAP_SIZE,
        );
        return labels.every((label, index) =>
          labels.slice(0, index).every((other) => {
            const scale = Math.max(label.minScale, other.minScale) * zoomFactor;
            return !doLabelsOverlap(label, other, scale);
          }),
        );
      }),
      { seed: 1 },
    );
  });
});
