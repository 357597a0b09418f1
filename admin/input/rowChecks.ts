import type { IsoDate } from '@saltchuck/domain';

import type { CsvRow } from './readCsvFile';

/** Reports each row whose `keyColumns` equal those of an earlier row, ignoring letter case. */
export function reportDuplicates<Values>(
  rows: CsvRow<Values>[],
  keyColumns: [keyof Values & string, ...(keyof Values & string)[]],
): void {
  const rowNumberByKey = new Map<string, number>();
  for (const { rowNumber, values, reportError } of rows) {
    const key = JSON.stringify(keyColumns.map((column) => values[column])).toLowerCase();
    const firstRowNumber = rowNumberByKey.get(key);
    if (firstRowNumber === undefined) {
      rowNumberByKey.set(key, rowNumber);
    } else {
      reportError(
        keyColumns[0],
        `Duplicate of row ${firstRowNumber}, which has the same ${keyColumns.join(' and ')}.`,
      );
    }
  }
}

export function reportReversedDates<Column extends string>(
  {
    values,
    reportError,
  }: {
    values: { [Key in NoInfer<Column>]?: IsoDate };
    reportError: (column: NoInfer<Column>, message: string) => void;
  },
  startColumn: Column,
  endColumn: Column,
): void {
  const startDate = values[startColumn];
  const endDate = values[endColumn];
  if (startDate && endDate && endDate < startDate) {
    reportError(endColumn, `Date is before ${startColumn} (${startDate}).`);
  }
}
