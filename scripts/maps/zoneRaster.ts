import { computeDistanceTransform } from './distanceTransform';
import { sampleBox, type Box, type Point } from './geometry';
import { drawLand } from './landLayer';
import type { Zone } from './mapData';
import { drawBackground, rasterizeSvg } from './svg';
import type { Viewport } from './viewport';

export const LAND_ID = 'land';
const UNZONED_WATER_ID = 'unzoned-water';
const CELLS_PER_POINT = 3;
const ANCHOR_TILE_CELLS = 9;
const SAMPLE_SPACING = 2;

/** A point on a zone's water, `clearance` points from the nearest land, other zone or canvas edge. */
export interface Anchor {
  point: Point;
  clearance: number;
}

/** A grid that stores which zone, or land, is visible at each point of a viewport. */
export class ZoneRaster {
  private readonly anchorsByIndex: Anchor[][];

  /** `cells` is row-major and holds indexes into `ids`. */
  private constructor(
    private readonly ids: string[],
    private readonly cells: Uint8Array,
    private readonly columnCount: number,
  ) {
    this.anchorsByIndex = this.findAnchors();
  }

  static async render(viewport: Viewport, zones: Zone[]): Promise<ZoneRaster> {
    const ids = [UNZONED_WATER_ID, LAND_ID, ...zones.map(({ properties }) => properties.id)];
    const encodeId = (id: string) => `rgb(${ids.indexOf(id)},0,0)`;
    const elements = [
      '<g shape-rendering="crispEdges">',
      drawBackground(viewport, encodeId(UNZONED_WATER_ID)),
      ...zones.map(
        (zone) =>
          `<path d="${viewport.getPathData(zone)}" fill="${encodeId(zone.properties.id)}"/>`,
      ),
      drawLand(viewport, encodeId(LAND_ID)),
      '</g>',
    ];
    const width = Math.round(viewport.width * CELLS_PER_POINT);
    const height = Math.round(viewport.height * CELLS_PER_POINT);
    const image = rasterizeSvg(elements, viewport, { width, height });
    return new ZoneRaster(ids, await image.extractChannel('red').raw().toBuffer(), width);
  }

  /** In descending order of clearance. */
  getAnchors(id: string): Anchor[] {
    return this.anchorsByIndex[this.ids.indexOf(id)] ?? [];
  }

  /** The fraction of `box`, from 0 to 1, that lies on any of `ids`. */
  getCoverage(box: Box, ids: string[]): number {
    const sampledIds = this.sampleIds(box);
    return sampledIds.filter((id) => ids.includes(id)).length / sampledIds.length;
  }

  /** Whether `box` covers the water of more than one zone, and therefore a boundary line. */
  crossesBoundary(box: Box): boolean {
    return new Set(this.sampleIds(box).filter((id) => id !== LAND_ID)).size > 1;
  }

  private sampleIds(box: Box): string[] {
    const countSamples = (length: number) => 2 + Math.floor(length / SAMPLE_SPACING);
    const points = sampleBox(box, countSamples(box.width), countSamples(box.height));
    return points.map((point) => this.getId(point));
  }

  private getId([x, y]: Point): string {
    const column = Math.floor(x * CELLS_PER_POINT);
    if (column < 0 || column >= this.columnCount) return UNZONED_WATER_ID;
    const idIndex = this.cells[Math.floor(y * CELLS_PER_POINT) * this.columnCount + column];
    return this.ids[idIndex ?? 0] ?? UNZONED_WATER_ID;
  }

  /** Divides the grid into tiles and keeps the cell of maximum clearance per tile and id. */
  private findAnchors(): Anchor[][] {
    const distances = computeDistanceTransform(this.cells, this.columnCount);
    const anchorsByTile = this.ids.map(() => new Map<number, Anchor>());
    this.cells.forEach((idIndex, cellIndex) => {
      const column = cellIndex % this.columnCount;
      const row = Math.floor(cellIndex / this.columnCount);
      const tileKey =
        Math.floor(row / ANCHOR_TILE_CELLS) * this.columnCount +
        Math.floor(column / ANCHOR_TILE_CELLS);
      const clearance = (distances[cellIndex] ?? 0) / CELLS_PER_POINT;
      const anchors = anchorsByTile[idIndex];
      if (anchors && clearance > (anchors.get(tileKey)?.clearance ?? 0)) {
        const point: Point = [(column + 0.5) / CELLS_PER_POINT, (row + 0.5) / CELLS_PER_POINT];
        anchors.set(tileKey, { point, clearance });
      }
    });
    return anchorsByTile.map((anchors) =>
      [...anchors.values()].sort((first, second) => second.clearance - first.clearance),
    );
  }
}
