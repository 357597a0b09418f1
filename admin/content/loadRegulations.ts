import { regulationSchema, type Area, type Regulation, type Species } from '@saltchuck/domain';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { z } from 'zod';

import { createEnumCell, createOptionalCell, numberCell } from '../input/cells';
import { dateCell } from '../input/dateCell';
import type { CsvRow } from '../input/readCsvFile';
import { reportReversedDates } from '../input/rowChecks';
import { createAreasCell } from './areasCell';
import type { ContentFiles } from './ContentFiles';
import { findOverlaps } from './findOverlaps';
import { createSpeciesCell } from './speciesCell';

const FILE_NAME = 'regulations.csv';

const sizeCell = numberCell.pipe(z.number().positive('Expected a size above 0, or an empty cell.'));

function createRowSchema(areas: Area[], species: Species[]) {
  return z.object({
    species: createSpeciesCell(species),
    areas: createAreasCell(areas),
    status: createEnumCell(regulationSchema.shape.status.options),
    daily_limit: createOptionalCell(numberCell),
    wild_daily_limit: createOptionalCell(numberCell),
    possession_limit: createOptionalCell(numberCell),
    limit_unit: createOptionalCell(createEnumCell(regulationSchema.shape.limitUnit.options)),
    min_size_cm: createOptionalCell(sizeCell),
    max_size_cm: createOptionalCell(sizeCell),
    open_from: createOptionalCell(dateCell),
    open_to: createOptionalCell(dateCell),
    notes: z.string(),
  });
}
type RegulationRow = CsvRow<z.output<ReturnType<typeof createRowSchema>>>;

function validateRow(row: RegulationRow): void {
  const { values, reportError } = row;
  for (const column of ['daily_limit', 'possession_limit'] as const) {
    if (values.status === 'open' && values[column] === undefined) {
      reportError(column, 'A limit is required when status is open.');
    }
  }
  for (const column of ['daily_limit', 'wild_daily_limit', 'possession_limit'] as const) {
    if (values.limit_unit !== 'kg' && !Number.isInteger(values[column] ?? 0)) {
      reportError(column, 'Expected an integer when limit_unit is count.');
    }
  }
  if ((values.wild_daily_limit ?? 0) > (values.daily_limit ?? Infinity)) {
    reportError('wild_daily_limit', `Value is greater than daily_limit (${values.daily_limit}).`);
  }
  if ((values.min_size_cm ?? 0) > (values.max_size_cm ?? Infinity)) {
    reportError('min_size_cm', `Value is greater than max_size_cm (${values.max_size_cm}).`);
  }
  reportReversedDates(row, 'open_from', 'open_to');
}

/** Returns one regulation for each species and area of the row. */
function expandRow({ values }: RegulationRow): Regulation[] {
  const isOpen = values.status === 'open';
  return values.areas.flatMap((selection) =>
    values.species.map((speciesId) => ({
      // Unique because rows never overlap, and independent of the row's position and limits.
      id: [selection.subareaIds?.[0] ?? selection.areaId, speciesId, values.open_from]
        .filter(Boolean)
        .join(':'),
      ...selection,
      speciesId,
      status: values.status,
      dailyLimit: isOpen ? (values.daily_limit ?? 0) : 0,
      wildDailyLimit: isOpen ? values.wild_daily_limit : undefined,
      possessionLimit: isOpen ? (values.possession_limit ?? 0) : 0,
      limitUnit: values.limit_unit ?? 'count',
      minSizeCm: values.min_size_cm,
      maxSizeCm: values.max_size_cm,
      openFrom: values.open_from,
      openTo: values.open_to,
      notes: values.notes,
    })),
  );
}

export function loadRegulations(
  files: ContentFiles,
  areas: Area[],
  species: Species[],
): Regulation[] {
  const rows = files.readCsv(FILE_NAME, createRowSchema(areas, species));
  if (rows.length === 0 && files.errors.length === 0) {
    files.errors.push(`${files.resolvePath(FILE_NAME)}: File has no rows below the header.`);
  }
  rows.forEach(validateRow);

  const entries = rows.flatMap((row) => expandRow(row).map((regulation) => ({ row, regulation })));
  const overlaps = uniqBy(findOverlaps(entries, areas), (overlap) =>
    overlap.entries.map(({ row }) => row.rowNumber).join(),
  );
  for (const overlap of overlaps) {
    const [first, second] = overlap.entries;
    second.row.reportError(
      'areas',
      `Row overlaps row ${first.row.rowNumber}: both cover ${first.regulation.speciesId} in ${overlap.locationId} on the same date.`,
    );
  }

  // Sorted, so that reordering the spreadsheet changes no section.
  return sortBy(
    entries.map(({ regulation }) => regulation),
    ['id'],
  );
}
