import {
  COLLECTIONS,
  CONTENT_MANIFEST_PATH,
  contentManifestSchema,
  contentSectionSchema,
  type ContentManifest,
  type Species,
} from '@saltchuck/domain';

import { firestore } from '../common/firebase';
import { createRefusal } from '../common/refusals';

export async function readManifest(): Promise<ContentManifest> {
  const snapshot = await firestore.doc(CONTENT_MANIFEST_PATH).get();
  if (!snapshot.exists) throw createRefusal('contentNotFound', 'No release is published');
  return contentManifestSchema.parse(snapshot.data());
}

export async function readSectionJson(hash: string): Promise<string> {
  const snapshot = await firestore.collection(COLLECTIONS.contentSections).doc(hash).get();
  if (!snapshot.exists) throw createRefusal('contentNotFound', `Section ${hash} does not exist`);
  return snapshot.get('json');
}

export async function readImageBytes(imageUrl: string): Promise<Buffer | undefined> {
  const snapshot = await firestore.collection(COLLECTIONS.contentImages).doc(imageUrl).get();
  return snapshot.get('bytes');
}

export async function readPublishedSpecies(): Promise<Species[]> {
  const { sectionHashes, updatedAt } = await readManifest();
  for (const hash of sectionHashes) {
    const section = contentSectionSchema.parse(JSON.parse(await readSectionJson(hash)));
    if (section.type === 'shared') return section.species;
  }
  throw new Error(`Release ${updatedAt} has no section of type "shared"`);
}
