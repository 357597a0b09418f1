import { normalizeName } from '@saltchuck/domain';
import { maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';
import type { z } from 'zod';

import { readTextFile } from './readFile';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;

export interface CsvRow<Values> {
  /** As a spreadsheet numbers it: title, header and empty rows count. */
  rowNumber: number;
  values: Values;
  reportError: (column: keyof Values & string, message: string) => void;
}

interface Header {
  delimiter: string;
  rowNumber: number;
  normalizedNames: string[];
}

/**
 * Returns the row and delimiter that yield the most of `columns`. Papa's own delimiter guess counts
 * fields, so a title row or the commas in a list of areas mislead it.
 */
function findHeader(text: string, columns: string[]): Header | undefined {
  const expectedNames = columns.map(normalizeName);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data.map(
      (cells, index) => {
        const normalizedNames = cells.map(normalizeName);
        const matchCount = expectedNames.filter((name) => normalizedNames.includes(name)).length;
        return { delimiter, rowNumber: index + 1, normalizedNames, matchCount };
      },
    ),
  );
  return maxBy(
    candidates.filter(({ matchCount }) => matchCount > 0),
    ({ matchCount }) => matchCount,
  );
}

function listHeaderErrors({ normalizedNames }: Header, columns: string[]): string[] {
  return columns.flatMap((column) => {
    const matchCount = normalizedNames.filter((name) => name === normalizeName(column)).length;
    if (matchCount === 1) return [];
    return `column ${column}: Column is ${matchCount === 0 ? 'missing from' : 'repeated in'} the header.`;
  });
}

/** Returns the rows that satisfy `schema`, whose keys are the columns; the rest go to `errors`. */
export function readCsvFile<Schema extends z.ZodObject>(
  filePath: string,
  schema: Schema,
  errors: string[],
): CsvRow<z.output<Schema>>[] {
  const text = readTextFile(filePath, errors)?.replace(/\r\n?/g, '\n');
  if (text === undefined) return [];

  const columns = Object.keys(schema.shape);
  const header = findHeader(text, columns);
  if (!header) {
    errors.push(`${filePath}: Header row not found. Expected the columns ${columns.join(', ')}.`);
    return [];
  }

  const table = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    transform: (cell) => cell.trim(),
  });
  const structureErrors = [
    ...listHeaderErrors(header, columns).map((error) => `row ${header.rowNumber}, ${error}`),
    ...table.errors.map(({ row = 0, message }) => `row ${row + 1}: ${message}.`),
  ];
  if (structureErrors.length > 0) {
    errors.push(...structureErrors.map((error) => `${filePath}, ${error}`));
    return [];
  }

  const columnIndexes = columns.map(
    (column) => [column, header.normalizedNames.indexOf(normalizeName(column))] as const,
  );
  const columnCount = header.normalizedNames.findLastIndex((name) => name !== '') + 1;

  return table.data.flatMap((cells, index) => {
    const rowNumber = index + 1;
    if (rowNumber <= header.rowNumber || cells.every((cell) => cell === '')) return [];

    const cellByColumn = Object.fromEntries(
      columnIndexes.map(([column, columnIndex]) => [column, cells[columnIndex] ?? '']),
    );
    const reportError = (column: string, message: string, value = cellByColumn[column]): void => {
      errors.push(
        `${filePath}, row ${rowNumber}, column ${column}, value ${JSON.stringify(value)}: ${message}`,
      );
    };

    const cellCount = cells.findLastIndex((cell) => cell !== '') + 1;
    if (cellCount > columnCount) {
      const message = `Row has more cells than the header. Put quotation marks around text that contains ${JSON.stringify(header.delimiter)}.`;
      reportError(String(cellCount), message, cells[cellCount - 1]);
      return [];
    }

    const result = schema.safeParse(cellByColumn);
    if (result.success) return { rowNumber, values: result.data, reportError };
    for (const { path, message } of result.error.issues) reportError(String(path[0]), message);
    return [];
  });
}
