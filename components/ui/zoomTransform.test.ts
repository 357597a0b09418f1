import {
  centerOnFraction,
  clampTransform,
  computeZoomLayout,
  getContentFraction,
  scaleAboutPoint,
} from './zoomTransform';

const viewport = { width: 400, height: 400 };
const containLayout = computeZoomLayout(viewport, 2, 'contain', 5);
const coverLayout = computeZoomLayout(viewport, 2, 'cover', 5);
const identity = { scale: 1, x: 0, y: 0 };

describe('computeZoomLayout', () => {
  it('fits the content inside the viewport for `contain`', () => {
    expect(containLayout).toMatchObject({ content: { width: 400, height: 200 }, minScale: 1 });
  });

  it('fills the viewport for `cover`, with a minimum scale that shows everything', () => {
    expect(coverLayout).toMatchObject({ content: { width: 800, height: 400 }, minScale: 0.5 });
  });
});

describe('clampTransform', () => {
  it('stops at the edge, and centres an axis without overflow', () => {
    expect(clampTransform(containLayout, { scale: 2, x: 999, y: 50 })).toEqual({
      scale: 2,
      x: 200,
      y: 0,
    });
  });
});

describe('scaleAboutPoint', () => {
  it('keeps the content under the focal point fixed', () => {
    const focalPoint = { x: 100, y: 300 };

    const transform = scaleAboutPoint(coverLayout, identity, 2, focalPoint);

    expect(getContentFraction(coverLayout, transform, focalPoint)).toEqual({ x: 0.375, y: 0.75 });
  });

  it.each([
    [100, 5],
    [0.01, 0.5],
  ])('clamps factor %d to scale %d', (factor, expectedScale) => {
    expect(scaleAboutPoint(coverLayout, identity, factor, { x: 0, y: 0 }).scale).toBe(
      expectedScale,
    );
  });
});

describe('centerOnFraction', () => {
  it('moves the fraction to the centre of the viewport', () => {
    expect(centerOnFraction(containLayout, { x: 0.25, y: 0.5 }, 4)).toEqual({
      scale: 4,
      x: 400,
      y: 0,
    });
  });
});

describe('getContentFraction', () => {
  it('returns null for a point outside the content', () => {
    expect(getContentFraction(containLayout, identity, { x: 200, y: 50 })).toBeNull();
  });
});
