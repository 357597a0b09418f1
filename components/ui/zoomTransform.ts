// The worklet transform replaces declarations with constants, so a callee precedes its callers.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type ContentFit = 'contain' | 'cover';

/** `x` and `y` are the offset in pixels of the content's centre from the viewport's centre. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomLayout {
  viewport: Size;
  /** The content's size at scale 1. */
  content: Size;
  /** The scale at which the whole content is visible: below 1 for `cover`. */
  minScale: number;
  maxScale: number;
}

export function computeZoomLayout(
  viewport: Size,
  aspectRatio: number,
  fit: ContentFit,
  maxScale: number,
): ZoomLayout {
  const containWidth = Math.min(viewport.width, viewport.height * aspectRatio);
  const coverWidth = Math.max(viewport.width, viewport.height * aspectRatio);
  const width = fit === 'cover' ? coverWidth : containWidth;
  return {
    viewport,
    content: { width, height: width / aspectRatio },
    minScale: containWidth / width,
    maxScale,
  };
}

function clampScale(layout: ZoomLayout, scale: number): number {
  'worklet';
  return Math.min(Math.max(scale, layout.minScale), layout.maxScale);
}

function clampOffset(offset: number, overflow: number): number {
  'worklet';
  return overflow <= 0 ? 0 : Math.min(Math.max(offset, -overflow / 2), overflow / 2);
}

/** Stops the content at the viewport's edges, and centres it on an axis where it is smaller. */
export function clampTransform(layout: ZoomLayout, { scale, x, y }: ZoomTransform): ZoomTransform {
  'worklet';
  return {
    scale,
    x: clampOffset(x, layout.content.width * scale - layout.viewport.width),
    y: clampOffset(y, layout.content.height * scale - layout.viewport.height),
  };
}

/** Multiplies the scale by `factor`; the content under `focalPoint` (viewport pixels) stays fixed. */
export function scaleAboutPoint(
  layout: ZoomLayout,
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
): ZoomTransform {
  'worklet';
  const scale = clampScale(layout, transform.scale * factor);
  const ratio = scale / transform.scale;
  const focalX = focalPoint.x - layout.viewport.width / 2;
  const focalY = focalPoint.y - layout.viewport.height / 2;
  return clampTransform(layout, {
    scale,
    x: focalX - (focalX - transform.x) * ratio,
    y: focalY - (focalY - transform.y) * ratio,
  });
}

/** Moves `fraction` (0..1 on each axis) as near to the viewport's centre as the edges allow. */
export function centerOnFraction(
  layout: ZoomLayout,
  fraction: Point,
  requestedScale: number,
): ZoomTransform {
  'worklet';
  const scale = clampScale(layout, requestedScale);
  return clampTransform(layout, {
    scale,
    x: (0.5 - fraction.x) * layout.content.width * scale,
    y: (0.5 - fraction.y) * layout.content.height * scale,
  });
}

/** Converts viewport pixels to 0..1 content fractions; null when `point` is outside the content. */
export function getContentFraction(
  { viewport, content }: ZoomLayout,
  transform: ZoomTransform,
  point: Point,
): Point | null {
  'worklet';
  const x = 0.5 + (point.x - viewport.width / 2 - transform.x) / (content.width * transform.scale);
  const y =
    0.5 + (point.y - viewport.height / 2 - transform.y) / (content.height * transform.scale);
  return x < 0 || x > 1 || y < 0 || y > 1 ? null : { x, y };
}
