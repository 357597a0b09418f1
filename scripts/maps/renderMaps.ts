/**
 * Renders content/maps/<areaId>.webp and <areaId>-thumbnail.webp, and updates bounds.json.
 *
 * Usage: npx tsx scripts/maps/renderMaps.ts [areaId...]
 * Without arguments, renders every area.
 */
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createMapFrame, createThumbnailFrame, measureWaterBounds } from './framing';
import { areas, CONTENT_DIRECTORY, readJson, type Zone } from './mapData';
import { renderMap, renderThumbnail } from './mapImages';
import { getBounds, type Bounds } from './viewport';
import { traceWaterPath } from './waterPath';

const OUTPUT_DIRECTORY = path.join(CONTENT_DIRECTORY, 'maps');
const BOUNDS_FILE_NAME = 'bounds.json';
const COORDINATE_DECIMALS = 6;

function getArea(areaId: string): Zone {
  const area = areas.find(({ properties }) => properties.id === areaId);
  if (!area) throw new Error(`areaId "${areaId}" is not in content/areas.geojson`);
  return area;
}

function roundCoordinate(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(COORDINATE_DECIMALS)) : value;
}

function saveBounds(areaId: string, bounds: Bounds & { waterPath: string }): void {
  const boundsPath = path.join(OUTPUT_DIRECTORY, BOUNDS_FILE_NAME);
  const savedBounds = existsSync(boundsPath)
    ? readJson<Record<string, Bounds>>(OUTPUT_DIRECTORY, BOUNDS_FILE_NAME)
    : {};
  const json = JSON.stringify({ ...savedBounds, [areaId]: bounds }, roundCoordinate, 2);
  writeFileSync(boundsPath, `${json}\n`);
}

async function renderArea(area: Zone): Promise<void> {
  const { id } = area.properties;
  const waterBounds = await measureWaterBounds(area);
  const mapFrame = createMapFrame(area, waterBounds);
  const map = await renderMap(area, mapFrame);
  const thumbnail = renderThumbnail(area, createThumbnailFrame(area, waterBounds));
  const waterPath = await traceWaterPath(area, mapFrame.viewport);

  const { size } = await map.toFile(path.join(OUTPUT_DIRECTORY, `${id}.webp`));
  await thumbnail.toFile(path.join(OUTPUT_DIRECTORY, `${id}-thumbnail.webp`));
  saveBounds(id, { ...getBounds(mapFrame.viewport), waterPath });
  console.log(`Rendered area ${id} (${Math.round(size / 1000)} KB)`);
}

async function renderMaps(areaIds: string[]): Promise<void> {
  const requestedAreas = areaIds.length > 0 ? areaIds.map(getArea) : areas;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const area of requestedAreas) {
    await renderArea(area);
  }
}

void renderMaps(process.argv.slice(2));
