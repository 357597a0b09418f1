import { writeFile } from 'node:fs/promises';

import { SURVEY_ANSWERS_COLLECTION, surveyTripSchema } from '@saltchuck/domain';
import type { DocumentData, Firestore } from 'firebase-admin/firestore';

import { fetchUserDocuments } from './fetchUserDocuments';
import { formatCsv } from './formatCsv';

const FIELDS = [
  'assignmentId',
  'submittedAt',
  'tripNumber',
  'date',
  'areaId',
  'subareaId',
  'speciesId',
  'kept',
  'released',
];

/** An answer without trips and a trip without catches are results too, so each gets a row. */
function listRows({ trips, ...answer }: DocumentData): DocumentData[] {
  const rows = surveyTripSchema
    .array()
    .parse(trips)
    .flatMap(({ catches, ...trip }, index) => {
      const tripRow = { ...answer, ...trip, tripNumber: index + 1 };
      return catches.length > 0 ? catches.map((totals) => ({ ...tripRow, ...totals })) : tripRow;
    });
  return rows.length > 0 ? rows : [answer];
}

/** Writes the submitted surveys to a CSV file and returns their number. */
export async function exportSurveys(firestore: Firestore, outputPath: string): Promise<number> {
  const documents = await fetchUserDocuments(firestore, SURVEY_ANSWERS_COLLECTION);
  const rows = documents.flatMap((document) => listRows(document.data()));
  await writeFile(outputPath, formatCsv(FIELDS, rows));
  return documents.length;
}
