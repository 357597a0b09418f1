import { areaSchema, boundsSchema, type Area, type IsoInstant } from '@saltchuck/domain';
import { z } from 'zod';

import type { ContentFiles } from './ContentFiles';
import { boundaryFileSchema } from './geoJson';

const areaListSchema = z.array(
  areaSchema.pick({ id: true, name: true, region: true, aliases: true }),
);
const mapFrameSchema = boundsSchema
  .extend({ waterPath: areaSchema.shape.mapWaterPath })
  .transform(({ waterPath, ...mapBounds }) => ({ mapBounds, mapWaterPath: waterPath }));

export function loadAreas(files: ContentFiles, updatedAt: IsoInstant): Area[] {
  const entries = files.readJson('areas.json', areaListSchema);
  const boundaries = files.readJson('areas.geojson', boundaryFileSchema);
  const subareas = files.readJson('subareas.geojson', boundaryFileSchema);
  const mapFrameByAreaId = files.readJson('maps/bounds.json', z.record(z.string(), mapFrameSchema));
  if (!entries || !boundaries || !subareas || !mapFrameByAreaId) return [];

  return entries.flatMap((entry, index) => {
    const reportError = (fileName: string, fault: string): void => {
      files.errors.push(`${files.resolvePath(fileName)}: Area "${entry.id}" is ${fault}.`);
    };
    const polygon = boundaries.find(({ id }) => id === entry.id)?.polygon;
    const mapFrame = mapFrameByAreaId[entry.id];
    const map = files.readImage(`maps/${entry.id}.webp`, `map-${entry.id}`);
    const thumbnail = files.readImage(
      `maps/${entry.id}-thumbnail.webp`,
      `map-${entry.id}-thumbnail`,
    );

    if (entries.findIndex(({ id }) => id === entry.id) < index)
      reportError('areas.json', 'repeated');
    if (!polygon) reportError('areas.geojson', 'missing');
    if (!mapFrame) reportError('maps/bounds.json', 'missing');
    if (!polygon || !mapFrame || !map || !thumbnail) return [];

    return {
      ...entry,
      polygon,
      subareas: subareas.filter(({ id }) => id.startsWith(`${entry.id}-`)),
      mapImageUrl: map.url,
      mapThumbnailUrl: thumbnail.url,
      mapByteCount: map.byteCount,
      ...mapFrame,
      updatedAt,
    };
  });
}
