export type Point = [x: number, y: number];

/** A rectangle rotated clockwise by `angle` degrees around its centre. */
export interface Box {
  center: Point;
  width: number;
  height: number;
  angle: number;
}

export interface Size {
  width: number;
  height: number;
}

export function getDistance([startX, startY]: Point, [endX, endY]: Point): number {
  return Math.hypot(endX - startX, endY - startY);
}

export function getCentroid(points: Point[]): Point {
  const getMean = (axis: 0 | 1) =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return [getMean(0), getMean(1)];
}

/** Moves a point by `distance` in the direction `angle` (degrees clockwise from the x axis). */
export function translatePoint([x, y]: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + Math.cos(radians) * distance, y + Math.sin(radians) * distance];
}

export function createSquareBox(center: Point, size: number): Box {
  return { center, width: size, height: size, angle: 0 };
}

export function createSegmentBox(start: Point, end: Point): Box {
  return {
    center: [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2],
    width: getDistance(start, end),
    height: 0,
    angle: (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI,
  };
}

export function padBox(box: Box, padding: number): Box {
  return { ...box, width: box.width + 2 * padding, height: box.height + 2 * padding };
}

/** Returns a grid of points that spans the box, edges included. Both counts must be at least 2. */
export function sampleBox(box: Box, columnCount: number, rowCount: number): Point[] {
  const [cosine, sine] = translatePoint([0, 0], box.angle, 1);
  const points: Point[] = [];
  for (let column = 0; column < columnCount; column++) {
    for (let row = 0; row < rowCount; row++) {
      const x = (column / (columnCount - 1) - 0.5) * box.width;
      const y = (row / (rowCount - 1) - 0.5) * box.height;
      points.push([box.center[0] + x * cosine - y * sine, box.center[1] + x * sine + y * cosine]);
    }
  }
  return points;
}

/** Half the length of the box's projection onto the axis with direction `axisAngle`. */
function getProjectedRadius(box: Box, axisAngle: number): number {
  const [cosine, sine] = translatePoint([0, 0], box.angle - axisAngle, 1);
  return (Math.abs(cosine) * box.width + Math.abs(sine) * box.height) / 2;
}

/** Separating axis test. */
export function hasIntersection(first: Box, second: Box): boolean {
  const deltaX = second.center[0] - first.center[0];
  const deltaY = second.center[1] - first.center[1];
  return [first.angle, first.angle + 90, second.angle, second.angle + 90].every((axisAngle) => {
    const [axisX, axisY] = translatePoint([0, 0], axisAngle, 1);
    const separation = Math.abs(deltaX * axisX + deltaY * axisY);
    return (
      separation < getProjectedRadius(first, axisAngle) + getProjectedRadius(second, axisAngle)
    );
  });
}

/** Returns the unrotated box whose edge touches `point` and that extends in the direction `angle`. */
export function createAdjacentBox(point: Point, angle: number, { width, height }: Size): Box {
  const [directionX, directionY] = translatePoint([0, 0], angle, 1);
  const scale = 0.5 / Math.max(Math.abs(directionX), Math.abs(directionY));
  return {
    center: [point[0] + directionX * scale * width, point[1] + directionY * scale * height],
    width,
    height,
    angle: 0,
  };
}
