/**
 * Two-pass chamfer distance transform of a row-major grid. Returns, for each cell, the distance in
 * cells to the nearest cell with a different value or to the grid's border.
 */
export function computeDistanceTransform(values: Uint8Array, columnCount: number): Float32Array {
  const distances = new Float32Array(values.length);

  const getDistanceVia = (index: number, offset: number, stepLength: number) =>
    stepLength + (values[index + offset] === values[index] ? (distances[index + offset] ?? 0) : 0);

  const getPassDistance = (index: number, direction: 1 | -1) => {
    const column = index % columnCount;
    if (column === 0 || column === columnCount - 1) return 1;
    return Math.min(
      getDistanceVia(index, direction, 1),
      getDistanceVia(index, direction * columnCount, 1),
      getDistanceVia(index, direction * columnCount - 1, Math.SQRT2),
      getDistanceVia(index, direction * columnCount + 1, Math.SQRT2),
    );
  };

  for (let index = 0; index < values.length; index++) {
    distances[index] = getPassDistance(index, -1);
  }
  for (let index = values.length - 1; index >= 0; index--) {
    distances[index] = Math.min(distances[index] ?? 0, getPassDistance(index, 1));
  }
  return distances;
}
