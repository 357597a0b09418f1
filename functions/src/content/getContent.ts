import { zipObject } from 'es-toolkit/array';

import { definePublicCallable } from '../common/callable';
import { readManifest, readSectionJson } from './contentStore';

export const getContent = definePublicCallable('getContent', {}, async ({ sectionHashes }) => {
  const [manifest, sectionJsons] = await Promise.all([
    readManifest(),
    Promise.all(sectionHashes.map(readSectionJson)),
  ]);
  return { manifest, sectionJsonByHash: zipObject(sectionHashes, sectionJsons) };
});
