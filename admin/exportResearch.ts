import { writeFile } from 'node:fs/promises';

import { researchRecordSchema, USER_COLLECTIONS } from '@saltchuck/domain';
import { filterAsync, sortBy } from 'es-toolkit/array';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { fetchUserDocuments } from './fetchUserDocuments';
import { formatCsv } from './formatCsv';
import { getUserDocumentPath, getUserId } from './userPaths';

const MAX_CONCURRENT_READS = 50;

/** Returns false once the user has deleted the record's catch or its enhanced data. */
async function hasEnhancedCatch({ id, ref }: QueryDocumentSnapshot): Promise<boolean> {
  const catchPath = getUserDocumentPath(getUserId(ref.path), 'catches', id);
  const catchRecord = (await ref.firestore.doc(catchPath).get()).data();
  return catchRecord?.enhanced !== undefined && catchRecord.deletedAt === undefined;
}

/** Writes the shared records to a CSV file and returns their number. */
export async function exportResearch(firestore: Firestore, outputPath: string): Promise<number> {
  const documents = await filterAsync(
    await fetchUserDocuments(firestore, USER_COLLECTIONS.researchRecords),
    hasEnhancedCatch,
    { concurrency: MAX_CONCURRENT_READS },
  );
  const records = documents.map((document) => researchRecordSchema.parse(document.data()));

  // The query's order is that of the user ids, which the file must not reveal.
  const sortedRecords = sortBy(records, ['date', 'participantId']);
  await writeFile(outputPath, formatCsv(researchRecordSchema.keyof().options, sortedRecords));
  return records.length;
}
