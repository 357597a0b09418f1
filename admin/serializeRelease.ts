import { COLLECTIONS, splitContent, type ContentSection } from '@saltchuck/domain';

import { computeHash } from './content/computeHash';
import { assertNoErrors } from './input/InputError';
import type { Release } from './loadContent';

/** Leaves a margin below Firestore's limit of 1 MiB for a document. */
const MAX_DOCUMENT_KILOBYTES = 900;

export interface ReleaseDocument {
  /** Contains the hash of `data`, so an existing document never needs an update. */
  path: string;
  data: { json: string } | { bytes: Buffer };
}

function describeSection(section: ContentSection): string {
  switch (section.type) {
    case 'shared':
      return 'Species, places and aggregate limits';
    case 'area':
      return `Boundaries of Area ${section.area.id}`;
    case 'rules':
      return `Regulations and closures of Area ${section.areaId}`;
    case 'closurePolygons':
      return `Closure polygons of Area ${section.areaId}`;
  }
}

function listSizeErrors(label: string, payload: string | Buffer): string[] {
  const kilobytes = Math.ceil(Buffer.byteLength(payload) / 1000);
  return kilobytes > MAX_DOCUMENT_KILOBYTES
    ? [`${label}: Size is ${kilobytes} KB. The limit is ${MAX_DOCUMENT_KILOBYTES} KB.`]
    : [];
}

/** Converts a release to Firestore documents. Throws an `InputError` when any is too large. */
export function serializeRelease(release: Release): {
  sectionHashes: string[];
  documents: ReleaseDocument[];
} {
  const images = [...release.images];
  const sections = splitContent(release.content).map((section) => {
    const json = JSON.stringify(section);
    return { label: describeSection(section), json, hash: computeHash(json) };
  });
  assertNoErrors([
    ...sections.flatMap(({ label, json }) => listSizeErrors(label, json)),
    ...images.flatMap(([url, bytes]) => listSizeErrors(`Image ${url}`, bytes)),
  ]);

  return {
    sectionHashes: sections.map(({ hash }) => hash),
    documents: [
      ...sections.map(({ hash, json }) => ({
        path: `${COLLECTIONS.contentSections}/${hash}`,
        data: { json },
      })),
      ...images.map(([url, bytes]) => ({
        path: `${COLLECTIONS.contentImages}/${url}`,
        data: { bytes },
      })),
    ],
  };
}
