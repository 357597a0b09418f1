import { snakeCase } from 'es-toolkit/string';
import Papa from 'papaparse';

/**
 * Papa's `escapeFormulae` covers only the start of a cell. A spreadsheet set to another delimiter
 * ignores the quotation marks and also starts a cell after a semicolon, tab or line break.
 */
const FORMULA_START_PATTERN = /(?<=^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

function escapeFormulas(value: unknown): unknown {
  return typeof value === 'string' ? value.replace(FORMULA_START_PATTERN, "'") : value;
}

export function formatCsv<Row>(fields: readonly (keyof Row & string)[], records: Row[]): string {
  const header = fields.map((field) => snakeCase(field));
  const rows = records.map((record) => fields.map((field) => escapeFormulas(record[field])));
  return `${Papa.unparse([header, ...rows])}\r\n`;
}
