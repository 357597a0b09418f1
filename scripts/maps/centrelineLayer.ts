import { centrelines, type CentrelineVertex } from './mapData';
import type { Viewport } from './viewport';

const SMOOTHING_ITERATION_COUNT = 3;

type Segment = [start: CentrelineVertex, end: CentrelineVertex];

function getSegments(vertices: CentrelineVertex[]): Segment[] {
  return vertices.slice(1).map((end, index) => [vertices[index] ?? end, end]);
}

function interpolateVertex([start, end]: Segment, fraction: number): CentrelineVertex {
  const interpolateAxis = (axis: 0 | 1 | 2) => start[axis] + (end[axis] - start[axis]) * fraction;
  return [interpolateAxis(0), interpolateAxis(1), interpolateAxis(2)];
}

/** Chaikin's corner-cutting algorithm, with fixed endpoints. */
function smoothVertices(vertices: CentrelineVertex[], iterationCount: number): CentrelineVertex[] {
  if (iterationCount === 0) return vertices;
  const innerVertices = getSegments(vertices).flatMap((segment) => [
    interpolateVertex(segment, 0.25),
    interpolateVertex(segment, 0.75),
  ]);
  return smoothVertices(
    [...vertices.slice(0, 1), ...innerVertices, ...vertices.slice(-1)],
    iterationCount - 1,
  );
}

const segments = centrelines.flatMap(({ vertices }) =>
  getSegments(smoothVertices(vertices, SMOOTHING_ITERATION_COUNT)),
);

export function drawCentrelines(viewport: Viewport, color: string, extraWidth = 0): string {
  const projectVertex = ([longitude, latitude]: CentrelineVertex) =>
    viewport.projectToPixel([longitude, latitude]);
  const elements = segments.map((segment) => {
    const [[, , widthMetres]] = segment;
    const width = widthMetres / viewport.metresPerPoint + extraWidth;
    return `<path d="M${segment.map(projectVertex).join('L')}" stroke-width="${width}"/>`;
  });
  return `<g stroke="${color}">${elements.join('')}</g>`;
}
