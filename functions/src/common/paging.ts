import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

const PAGE_SIZE = 100;

/**
 * Calls `processDocument` for every result of `query`, one page at a time. A failure does not stop
 * the other documents; the returned promise rejects after the last page.
 */
export async function processInPages(
  query: Query,
  processDocument: (snapshot: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  let failureCount = 0;
  let cursor: QueryDocumentSnapshot | undefined;
  do {
    const page = await (cursor ? query.startAfter(cursor) : query).limit(PAGE_SIZE).get();
    await Promise.all(
      page.docs.map((snapshot) =>
        processDocument(snapshot).catch((error: unknown) => {
          failureCount += 1;
          logger.error(`Processing ${snapshot.ref.path} failed`, error);
        }),
      ),
    );
    cursor = page.docs[PAGE_SIZE - 1];
  } while (cursor);
  if (failureCount > 0) throw new Error(`Processing failed for ${failureCount} documents`);
}
