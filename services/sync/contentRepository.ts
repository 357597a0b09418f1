import {
  assembleContent,
  contentManifestSchema,
  contentSectionSchema,
  DAY_MS,
  isoInstantSchema,
  type Content,
  type ContentManifest,
  type ContentSection,
} from '@saltchuck/domain';
import { chunk, difference, uniq } from 'es-toolkit/array';
import { z } from 'zod';

import type { FunctionCaller } from '../backend/callFunction';
import type { ValueStorage } from '../storage/valueStorage';

const RELEASE_KEY = 'content/release';
const SECTION_KEY_PREFIX = 'content/sections/';
/** Small enough that one response arrives within the request timeout on a weak signal. */
const SECTIONS_PER_REQUEST = 10;

const storedReleaseSchema = z.object({
  manifest: contentManifestSchema,
  checkedAt: isoInstantSchema,
  /** The closures that the previous release on this phone did not have. */
  newClosureIds: z.array(z.string()),
});

export type Release = z.infer<typeof storedReleaseSchema> & { content: Content };

export interface ContentRepository {
  /** Returns the stored release, or `undefined` unless all of its sections are readable. */
  loadRelease(): Promise<Release | undefined>;
  /** Downloads the missing sections, and switches to the new release once all are stored. */
  updateRelease(currentRelease: Release | undefined): Promise<Release>;
}

function findNewClosureIds(previousContent: Content, content: Content): string[] {
  const getClosureIds = ({ closures }: Content): string[] => uniq(closures.map(({ id }) => id));
  return difference(getClosureIds(content), getClosureIds(previousContent));
}

export function createContentRepository(
  storage: ValueStorage,
  callFunction: FunctionCaller,
): ContentRepository {
  /** Includes the sections of an interrupted download, so that the next one resumes. */
  let storedSectionByHash = new Map<string, ContentSection>();

  function findMissingHashes(manifest: ContentManifest): string[] {
    return manifest.sectionHashes.filter((hash) => !storedSectionByHash.has(hash));
  }

  function assembleStoredContent(manifest: ContentManifest): Content {
    const sections = manifest.sectionHashes.flatMap((hash) => storedSectionByHash.get(hash) ?? []);
    return assembleContent(sections, manifest.updatedAt);
  }

  async function downloadSections(sectionHashes: string[]): Promise<void> {
    const { sectionJsonByHash } = await callFunction('getContent', { sectionHashes });
    for (const hash of sectionHashes) {
      const json = sectionJsonByHash[hash];
      if (json === undefined) throw new Error(`getContent returned no section for hash ${hash}`);
      const section = contentSectionSchema.parse(JSON.parse(json));
      await storage.writeValue(SECTION_KEY_PREFIX + hash, section);
      storedSectionByHash.set(hash, section);
    }
  }

  async function removeUnusedSections(manifest: ContentManifest): Promise<void> {
    const unusedHashes = difference([...storedSectionByHash.keys()], manifest.sectionHashes);
    for (const hash of unusedHashes) storedSectionByHash.delete(hash);
    await storage.removeValues(unusedHashes.map((hash) => SECTION_KEY_PREFIX + hash));
  }

  function createRelease(manifest: ContentManifest, currentRelease: Release | undefined): Release {
    const checkedAt = new Date().toISOString();
    const isUnchanged = JSON.stringify(currentRelease?.manifest) === JSON.stringify(manifest);
    if (currentRelease && isUnchanged) return { ...currentRelease, checkedAt };

    const content = assembleStoredContent(manifest);
    const newClosureIds = currentRelease ? findNewClosureIds(currentRelease.content, content) : [];
    return { manifest, checkedAt, newClosureIds, content };
  }

  return {
    async loadRelease() {
      storedSectionByHash = await storage.readValues(SECTION_KEY_PREFIX, contentSectionSchema);
      const storedRelease = await storage.readValue(RELEASE_KEY, storedReleaseSchema);
      if (!storedRelease || findMissingHashes(storedRelease.manifest).length > 0) return undefined;
      const { manifest } = storedRelease;
      // A check made while the phone's clock was ahead would suppress the 7-day warning.
      const isCheckedAtInFuture = Date.parse(storedRelease.checkedAt) > Date.now() + DAY_MS;
      const checkedAt = isCheckedAtInFuture ? manifest.updatedAt : storedRelease.checkedAt;
      return { ...storedRelease, checkedAt, content: assembleStoredContent(manifest) };
    },

    async updateRelease(currentRelease) {
      const { manifest } = await callFunction('getContent', { sectionHashes: [] });
      for (const sectionHashes of chunk(findMissingHashes(manifest), SECTIONS_PER_REQUEST)) {
        await downloadSections(sectionHashes);
      }
      const release = createRelease(manifest, currentRelease);
      const { content, ...storedRelease } = release;
      await storage.writeValue(RELEASE_KEY, storedRelease);
      await removeUnusedSections(manifest);
      return release;
    },
  };
}
