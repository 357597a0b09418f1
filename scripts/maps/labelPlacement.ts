import {
  createSegmentBox,
  createSquareBox,
  hasIntersection,
  padBox,
  sampleBox,
  type Box,
  type Point,
  type Size,
} from './geometry';

const TEXT_PADDING = 1.3;
const CANVAS_MARGIN = 6;
const MAX_ATTEMPT_COUNT = 10;

/** One possible position of a label. */
export interface Candidate {
  box: Box;
  marker?: { center: Point; radius: number };
  leaderLine?: [start: Point, end: Point];
}

export interface LabelRequest<T extends Candidate> {
  id: string;
  /** In descending order of preference. */
  candidates: T[];
  /** Space that labels of a higher priority must leave free for this label. */
  reservedBox?: Box;
  isRequired?: boolean;
}

export interface Placement<T extends Candidate> {
  labels: T[];
  omittedIds: string[];
}

function getCollisionBoxes({ box, marker, leaderLine }: Candidate): Box[] {
  const boxes = [padBox(box, TEXT_PADDING)];
  if (marker) boxes.push(createSquareBox(marker.center, 2 * marker.radius));
  if (leaderLine) boxes.push(createSegmentBox(...leaderLine));
  return boxes;
}

function isInsideCanvas(box: Box, { width, height }: Size): boolean {
  const corners = sampleBox(padBox(box, CANVAS_MARGIN), 2, 2);
  return corners.every(([x, y]) => x >= 0 && x <= width && y >= 0 && y <= height);
}

function hasCollision(candidate: Candidate, obstacles: Box[]): boolean {
  return getCollisionBoxes(candidate).some((box) =>
    obstacles.some((obstacle) => hasIntersection(box, obstacle)),
  );
}

function placeLabelsInOrder<T extends Candidate>(
  requests: LabelRequest<T>[],
  canvas: Size,
  fixedObstacles: Box[],
): Placement<T> {
  const placement: Placement<T> = { labels: [], omittedIds: [] };
  requests.forEach((request, index) => {
    const obstacles = [
      ...fixedObstacles,
      ...placement.labels.flatMap(getCollisionBoxes),
      ...requests.slice(index + 1).flatMap(({ reservedBox }) => reservedBox ?? []),
    ];
    const label = request.candidates.find(
      (candidate) => isInsideCanvas(candidate.box, canvas) && !hasCollision(candidate, obstacles),
    );
    if (label) placement.labels.push(label);
    else placement.omittedIds.push(request.id);
  });
  return placement;
}

/**
 * Greedy placement. `requests` is in descending order of priority, and each request gets its first
 * candidate that is inside `canvas` and collides with no obstacle, placed label or reservation.
 * When a required label is omitted, the placement restarts with that label first.
 *
 * @throws If a required label is still omitted after MAX_ATTEMPT_COUNT attempts.
 */
export function placeLabels<T extends Candidate>(
  requests: LabelRequest<T>[],
  canvas: Size,
  fixedObstacles: Box[] = [],
): Placement<T> {
  let orderedRequests = requests;
  let failedRequests: LabelRequest<T>[] = [];
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const placement = placeLabelsInOrder(orderedRequests, canvas, fixedObstacles);
    failedRequests = requests.filter(
      ({ id, isRequired }) => isRequired && placement.omittedIds.includes(id),
    );
    if (failedRequests.length === 0) return placement;
    orderedRequests = [...new Set([...failedRequests, ...orderedRequests])];
  }
  const failedIds = failedRequests.map(({ id }) => id).join(', ');
  throw new Error(`No valid candidate for required labels: ${failedIds}`);
}
