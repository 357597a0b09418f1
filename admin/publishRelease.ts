import { CONTENT_MANIFEST_PATH, type ContentManifest } from '@saltchuck/domain';
import { isEqual } from 'es-toolkit/predicate';
import { limitAsync } from 'es-toolkit/promise';
import type { Firestore } from 'firebase-admin/firestore';

import { fetchManifest } from './fetchPublishedContent';
import type { Release } from './loadContent';
import { serializeRelease, type ReleaseDocument } from './serializeRelease';

const MAX_CONCURRENT_WRITES = 8;

async function writeMissingDocuments(
  firestore: Firestore,
  documents: ReleaseDocument[],
): Promise<void> {
  const references = documents.map(({ path }) => firestore.doc(path));
  const snapshots = await firestore.getAll(...references, { fieldMask: [] });
  const missingDocuments = documents.filter((_, index) => !snapshots[index]?.exists);

  const writeDocument = limitAsync(
    ({ path, data }: ReleaseDocument) => firestore.doc(path).set(data),
    MAX_CONCURRENT_WRITES,
  );
  await Promise.all(missingDocuments.map((document) => writeDocument(document)));
}

/**
 * Publishes `release` and returns the manifest in force. The manifest is written last, so an
 * interruption leaves the previous release whole. Identical content keeps its `updatedAt`.
 */
export async function publishRelease(
  firestore: Firestore,
  release: Release,
): Promise<ContentManifest> {
  const { sectionHashes, documents } = serializeRelease(release);
  await writeMissingDocuments(firestore, documents);

  const publishedManifest = await fetchManifest(firestore);
  if (publishedManifest && isEqual(publishedManifest.sectionHashes, sectionHashes))
    return publishedManifest;

  const manifest = { updatedAt: new Date().toISOString(), sectionHashes };
  await firestore.doc(CONTENT_MANIFEST_PATH).set(manifest);
  return manifest;
}
