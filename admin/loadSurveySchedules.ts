import {
  addDays,
  documentNumberSchema,
  getFisheryInstant,
  type SurveySchedule,
} from '@saltchuck/domain';
import { z } from 'zod';

import { rejectValue } from './input/cells';
import { dateCell } from './input/dateCell';
import { assertNoErrors } from './input/InputError';
import { readCsvFile } from './input/readCsvFile';
import { reportDuplicates, reportReversedDates } from './input/rowChecks';

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+e\+?|e\+)\d+$/i;

const licenceNumberCell = z.string().transform((text, context) => {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    return rejectValue(
      context,
      'A spreadsheet converted this number to scientific notation, which drops digits. Format the column as text and enter the numbers again.',
    );
  }
  return (
    documentNumberSchema.safeParse(text).data ??
    rejectValue(context, 'Expected a licence number of 4 to 32 letters and digits.')
  );
});

const rowSchema = z.object({
  licence_number: licenceNumberCell,
  period_start: dateCell,
  period_end: dateCell,
  open_date: dateCell,
  close_date: dateCell,
});

/** Throws an `InputError` that lists every error in the file. */
export function loadSurveySchedules(filePath: string): SurveySchedule[] {
  const errors: string[] = [];
  const rows = readCsvFile(filePath, rowSchema, errors);
  reportDuplicates(rows, ['licence_number', 'period_start']);
  for (const row of rows) {
    reportReversedDates(row, 'period_start', 'period_end');
    reportReversedDates(row, 'period_start', 'open_date');
    reportReversedDates(row, 'period_end', 'close_date');
    reportReversedDates(row, 'open_date', 'close_date');
  }
  assertNoErrors(errors);

  return rows.map(({ values }) => ({
    id: `${values.licence_number}-${values.period_start}`,
    licenceNumber: values.licence_number,
    periodStart: values.period_start,
    periodEnd: values.period_end,
    openAt: getFisheryInstant(values.open_date).toISOString(),
    closeAt: new Date(getFisheryInstant(addDays(values.close_date, 1)).getTime() - 1).toISOString(),
  }));
}
