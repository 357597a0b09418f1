import {
  assembleContent,
  COLLECTIONS,
  CONTENT_MANIFEST_PATH,
  contentManifestSchema,
  contentSectionSchema,
  type Content,
  type ContentManifest,
} from '@saltchuck/domain';
import type { Firestore } from 'firebase-admin/firestore';

/** Returns `undefined` before the first release. */
export async function fetchManifest(firestore: Firestore): Promise<ContentManifest | undefined> {
  const snapshot = await firestore.doc(CONTENT_MANIFEST_PATH).get();
  return contentManifestSchema.optional().parse(snapshot.data());
}

/** Returns `undefined` before the first release. */
export async function fetchPublishedContent(firestore: Firestore): Promise<Content | undefined> {
  const manifest = await fetchManifest(firestore);
  if (!manifest) return undefined;

  const collection = firestore.collection(COLLECTIONS.contentSections);
  const snapshots = await firestore.getAll(
    ...manifest.sectionHashes.map((hash) => collection.doc(hash)),
  );
  const sections = snapshots.map((snapshot) =>
    contentSectionSchema.parse(JSON.parse(snapshot.get('json'))),
  );
  return assembleContent(sections, manifest.updatedAt);
}
