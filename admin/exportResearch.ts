import { writeFile } from 'node:fs/promises';

import { researchRecordSchema, USER_COLLECTIONS, type ResearchRecord } from '@saltchuck/domain';
import { sortBy } from 'es-toolkit/array';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { formatResearchCsv } from './formatResearchCsv';
import { getDeletionRequestPath, getUserDocumentPath, getUserId } from './userPaths';

const PAGE_SIZE = 200;

/** Leaves out a record whose catch, enhanced data or account the user has since deleted. */
async function selectCurrentRecords(
  firestore: Firestore,
  page: QueryDocumentSnapshot[],
): Promise<ResearchRecord[]> {
  const fetchDocuments = (paths: string[]) =>
    firestore.getAll(...paths.map((path) => firestore.doc(path)));
  const [catches, deletionRequests] = await Promise.all([
    fetchDocuments(
      page.map(({ id, ref }) => getUserDocumentPath(getUserId(ref.path), 'catches', id)),
    ),
    fetchDocuments(page.map(({ ref }) => getDeletionRequestPath(getUserId(ref.path)))),
  ]);

  return page
    .filter((_, index) => {
      const catchRecord = catches[index]?.data();
      return catchRecord?.enhanced && !catchRecord.deletedAt && !deletionRequests[index]?.exists;
    })
    .map((snapshot) => researchRecordSchema.parse(snapshot.data()));
}

/** Writes the shared records to a CSV file and returns their number. */
export async function exportResearch(firestore: Firestore, outputPath: string): Promise<number> {
  const query = firestore.collectionGroup(USER_COLLECTIONS.researchRecords).limit(PAGE_SIZE);
  const records: ResearchRecord[] = [];

  let page = await query.get();
  while (!page.empty) {
    records.push(...(await selectCurrentRecords(firestore, page.docs)));
    page = await query.startAfter(page.docs.at(-1)).get();
  }

  // The query's order is that of the user ids, which the file must not reveal.
  await writeFile(outputPath, formatResearchCsv(sortBy(records, ['date', 'participantId'])));
  return records.length;
}
