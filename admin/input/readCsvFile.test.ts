import { z } from 'zod';

import { writeTemporaryFile } from '../testing/files';
import { numberCell, requiredTextCell } from './cells';
import { readCsvFile } from './readCsvFile';

const schema = z.object({ areas: requiredTextCell, min_size: numberCell });

function readCsv(contents) {
  const errors = [];
  const filePath = writeTemporaryFile('sizes.csv', contents);
  const rows = readCsvFile(filePath, schema, errors).map(({ values }) => values);
  return { rows, errors: errors.map((error) => error.replace(filePath, 'sizes.csv')) };
}

describe('readCsvFile', () => {
  it.each([
    ['commas', 'areas,min_size\n"1, 2, 3",16.5\n'],
    ['semicolons and decimal commas', 'areas;min_size\n1, 2, 3;16,5'],
    ['tabs', 'areas\tmin_size\n1, 2, 3\t16.5'],
    ['a BOM and mixed line endings', '\uFEFFareas,min_size\r\n"1, 2, 3",16.5\n\r'],
    ['a title and empty rows', 'Sizes, by area, 2027\n\nareas;min_size\n;\n1, 2, 3;16.5\n\n'],
    ['header case and stray spaces', ' Areas ;MIN SIZE\n 1, 2, 3 ; 16.5 '],
    ['reordered and additional columns', 'min_size;editor;areas\n16.5;Kim;1, 2, 3'],
  ])('parses a file with %s', (_, contents) => {
    expect(readCsv(contents)).toEqual({ rows: [{ areas: '1, 2, 3', min_size: 16.5 }], errors: [] });
  });

  it('reports every invalid cell with its spreadsheet row number', () => {
    const { errors } = readCsv('Title\nareas,min_size\n"1,\n2",3\n\n,45 cm');

    expect(errors).toEqual([
      'sizes.csv, row 5, column areas, value "": A value is required.',
      'sizes.csv, row 5, column min_size, value "45 cm": Expected a non-negative number with no unit, exponent or thousands separator.',
    ]);
  });

  it.each([
    ['an empty file', '', 'Header row not found'],
    ['a missing column', 'areas\n1', 'row 1, column min_size: Column is missing'],
    ['a repeated column', 'areas,min_size,areas', 'column areas: Column is repeated'],
    ['an unquoted delimiter', 'areas,min_size\n17,16,5', 'row 2, column 3, value "5"'],
    ['an unterminated quotation', 'areas,min_size\n"17,16\n18,16', 'row 2: Quoted field'],
    ['Latin-1 text', Buffer.from('areas,min_size\nCôte,1', 'latin1'), 'not UTF-8'],
    ['a file over 20 MB', Buffer.alloc(20_000_001), 'The limit is 20 MB'],
  ])('rejects %s', (_, contents, expectedMessage) => {
    expect(readCsv(contents)).toEqual({
      rows: [],
      errors: [expect.stringContaining(expectedMessage)],
    });
  });
});
