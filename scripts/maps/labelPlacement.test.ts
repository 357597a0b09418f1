import type { Box } from './geometry';
import { placeLabels, type Candidate, type LabelRequest } from './labelPlacement';

const CANVAS = { width: 200, height: 200 };

function createBox(x: number, y: number, angle = 0): Box {
  return { center: [x, y], width: 40, height: 10, angle };
}

function createRequest(id: string, ...candidates: Candidate[]): LabelRequest<Candidate> {
  return { id, candidates };
}

function getPlacedCenters(requests: LabelRequest<Candidate>[], fixedObstacles?: Box[]) {
  return placeLabels(requests, CANVAS, fixedObstacles).labels.map(({ box }) => box.center);
}

describe('placeLabels', () => {
  it('selects the first candidate when nothing collides', () => {
    const request = createRequest('17-1', { box: createBox(50, 50) }, { box: createBox(50, 90) });

    expect(getPlacedCenters([request])).toEqual([[50, 50]]);
  });

  it('selects the next candidate when the first overlaps a label of higher priority', () => {
    const requests = [
      createRequest('Nanaimo', { box: createBox(50, 50) }),
      createRequest('17-1', { box: createBox(80, 55) }, { box: createBox(80, 90) }),
    ];

    expect(getPlacedCenters(requests)[1]).toEqual([80, 90]);
  });

  it('reports the id of a label whose candidates all collide', () => {
    const requests = [
      createRequest('Nanaimo', { box: createBox(50, 50) }),
      createRequest('Jack Point', { box: createBox(60, 50) }),
    ];

    expect(placeLabels(requests, CANVAS).omittedIds).toEqual(['Jack Point']);
  });

  it('rejects a candidate that the canvas edge would clip', () => {
    const request = createRequest('17-1', { box: createBox(190, 50) }, { box: createBox(150, 50) });

    expect(getPlacedCenters([request])).toEqual([[150, 50]]);
  });

  it('rejects a candidate that overlaps a fixed obstacle', () => {
    const request = createRequest('17-1', { box: createBox(50, 180) }, { box: createBox(50, 150) });

    expect(getPlacedCenters([request], [createBox(40, 180)])).toEqual([[50, 150]]);
  });

  it('rejects a candidate whose leader line crosses a placed label', () => {
    const requests = [
      createRequest('Nanaimo', { box: createBox(50, 50) }),
      createRequest('17-14', {
        box: createBox(50, 90),
        leaderLine: [
          [50, 20],
          [50, 84],
        ],
      }),
    ];

    expect(placeLabels(requests, CANVAS).omittedIds).toEqual(['17-14']);
  });

  it('rejects a candidate that covers the marker of a placed label', () => {
    const requests = [
      createRequest('Nanaimo', { box: createBox(50, 50), marker: { center: [50, 80], radius: 2 } }),
      createRequest('17-14', { box: createBox(50, 80) }),
    ];

    expect(placeLabels(requests, CANVAS).omittedIds).toEqual(['17-14']);
  });

  it('keeps the reserved box of a label of lower priority free', () => {
    const requests = [
      createRequest('Nanaimo', { box: createBox(50, 50) }, { box: createBox(50, 90) }),
      { ...createRequest('17-14', { box: createBox(50, 50) }), reservedBox: createBox(50, 50) },
    ];

    expect(getPlacedCenters(requests)).toEqual([
      [50, 90],
      [50, 50],
    ]);
  });

  it('raises the priority of a required label that would be omitted', () => {
    const requests = [
      createRequest('Nanaimo', { box: createBox(50, 50) }),
      { ...createRequest('17-14', { box: createBox(60, 50) }), isRequired: true },
    ];

    expect(placeLabels(requests, CANVAS).omittedIds).toEqual(['Nanaimo']);
  });

  it('throws when a required label has no valid candidate', () => {
    const request = { ...createRequest('17-14', { box: createBox(0, 0) }), isRequired: true };

    expect(() => placeLabels([request], CANVAS)).toThrow(
      'No valid candidate for required labels: 17-14',
    );
  });

  it('accepts parallel rotated labels whose axis-aligned bounds overlap', () => {
    const requests = [
      createRequest('Galiano Island', { box: createBox(100, 100, 45) }),
      createRequest('Trincomali Channel', { box: createBox(88, 112, 45) }),
    ];

    expect(placeLabels(requests, CANVAS).omittedIds).toEqual([]);
  });
});
