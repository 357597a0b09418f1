import { closureSchema, type Area, type Closure, type Species } from '@saltchuck/domain';
import { intersectionBy, sortBy, uniqBy } from 'es-toolkit/array';
import { z } from 'zod';

import { createEnumCell, createOptionalCell, requiredTextCell } from '../input/cells';
import { dateCell } from '../input/dateCell';
import type { CsvRow } from '../input/readCsvFile';
import { readJsonFile } from '../input/readFile';
import { reportDuplicates, reportReversedDates } from '../input/rowChecks';
import { createAreasCell } from './areasCell';
import { computeHash } from './computeHash';
import type { ContentFiles } from './ContentFiles';
import { closureGeometryFileSchema, type NamedPolygon } from './geoJson';
import { locatePolygon } from './locatePolygon';
import { createSpeciesCell } from './speciesCell';

function createRowSchema(areas: Area[], species: Species[]) {
  return z.object({
    id: requiredTextCell.toLowerCase(),
    name: z.string(),
    type: createEnumCell(closureSchema.shape.type.options),
    category: createOptionalCell(createEnumCell(closureSchema.shape.category.options)),
    species: createSpeciesCell(species),
    areas: createOptionalCell(createAreasCell(areas)),
    geometry_file: z.string(),
    start: dateCell,
    end: createOptionalCell(dateCell),
    description: z.string(),
  });
}
type ClosureRow = CsvRow<z.output<ReturnType<typeof createRowSchema>>>;

/** The fields that differ among the closures of one row. */
type ClosureExtent = Pick<Closure, 'id' | 'name' | 'areaId' | 'subareaIds' | 'polygon'>;

function listAreaExtents({
  values: { id, name, areas },
  reportError,
}: ClosureRow): ClosureExtent[] {
  if (!areas) reportError('areas', 'A value is required when geometry_file is empty.');
  return areas?.map((selection) => ({ id, name, ...selection })) ?? [];
}

function readPolygons(files: ContentFiles, { values, reportError }: ClosureRow): NamedPolygon[] {
  const errors: string[] = [];
  const polygons = readJsonFile(
    files.resolvePath(values.geometry_file),
    closureGeometryFileSchema,
    errors,
  );
  for (const error of errors) reportError('geometry_file', error);
  return polygons ?? [];
}

function listPolygonExtents(
  { values, reportError }: ClosureRow,
  polygons: NamedPolygon[],
  areas: Area[],
): ClosureExtent[] {
  const extents = polygons.flatMap((feature) => {
    const { name = values.name, polygon } = feature;
    // A hash, unlike an index, survives the insertion of another feature.
    const id =
      polygons.length === 1 ? values.id : `${values.id}-${computeHash(JSON.stringify(feature))}`;
    const selections = locatePolygon(polygon, areas);
    if (selections.length === 0)
      reportError('geometry_file', `Polygon "${name}" is outside every area.`);
    return selections.map((selection) => ({ id, name, ...selection, polygon }));
  });

  if (
    values.areas &&
    extents.length > 0 &&
    intersectionBy(extents, values.areas, ({ areaId }) => areaId).length === 0
  ) {
    reportError('areas', 'No polygon in geometry_file overlaps these areas.');
  }
  return uniqBy(extents, ({ id, areaId }) => `${id} ${areaId}`);
}

export function loadClosures(files: ContentFiles, areas: Area[], species: Species[]): Closure[] {
  const rows = files.readCsv('closures.csv', createRowSchema(areas, species));
  reportDuplicates(rows, ['id']);

  const closures = rows.flatMap((row) => {
    const { type, category = 'other', species: speciesIds, start, end, description } = row.values;
    const extents =
      row.values.geometry_file === ''
        ? listAreaExtents(row)
        : listPolygonExtents(row, readPolygons(files, row), areas);

    reportReversedDates(row, 'start', 'end');
    if (extents.some(({ name }) => name === '')) {
      row.reportError('name', 'A value is required unless every polygon has a name property.');
    }
    return extents.map((extent) => ({
      ...extent,
      type,
      category,
      speciesIds,
      start,
      end,
      description,
    }));
  });

  // Sorted, so that reordering the spreadsheet changes no section.
  return sortBy(closures, ['id']);
}
