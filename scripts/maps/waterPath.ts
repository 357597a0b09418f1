import { WATER_PATH_WIDTH } from '@saltchuck/domain';
import { contours } from 'd3-contour';
import simplify from 'simplify-js';

import type { Point } from './geometry';
import { drawLand } from './landLayer';
import { getSubareas, type Zone } from './mapData';
import { drawBackground, rasterizeSvg } from './svg';
import type { Viewport } from './viewport';

/** Contouring the blurred mask at a low value dilates the water by about 3 pixels. */
const BLUR_SIGMA = 1.5;
const CONTOUR_VALUE = 4;
/** Less than the dilation, so that simplification removes no water. */
const SIMPLIFY_TOLERANCE = 1.2;

function formatRing(ring: Point[]): string {
  const points = simplify(
    ring.map(([x, y]) => ({ x: Math.round(x), y: Math.round(y) })),
    SIMPLIFY_TOLERANCE,
    true,
  );
  const [start, ...offsets] = points.map(({ x, y }, index) => {
    const previous = points[index - 1] ?? { x: 0, y: 0 };
    return `${x - previous.x} ${y - previous.y}`;
  });
  return `M${start}l${offsets.join(' ').replaceAll(' -', '-')}z`;
}

/** Returns the `mapWaterPath` of `area`: SVG path data around its water and a strip of shore. */
export async function traceWaterPath(area: Zone, viewport: Viewport): Promise<string> {
  const width = WATER_PATH_WIDTH;
  const height = Math.round((width * viewport.height) / viewport.width);
  const elements = [
    drawBackground(viewport, 'black'),
    ...getSubareas(area).map((zone) => `<path d="${viewport.getPathData(zone)}" fill="white"/>`),
    drawLand(viewport, 'black'),
  ];
  const mask = await rasterizeSvg(elements, viewport, { width, height })
    .extractChannel('red')
    .blur({ sigma: BLUR_SIGMA, precision: 'float', minAmplitude: 0.01 })
    .raw()
    .toBuffer();
  const { coordinates } = contours()
    .size([width, height])
    .contour([...mask], CONTOUR_VALUE);
  return (coordinates.flat() as Point[][]).map(formatRing).join('');
}
