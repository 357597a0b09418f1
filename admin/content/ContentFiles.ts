import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { imageUrlSchema } from '@saltchuck/domain';
import { uniq } from 'es-toolkit/array';
import type { z } from 'zod';

import { assertNoErrors } from '../input/InputError';
import { readCsvFile, type CsvRow } from '../input/readCsvFile';
import { readBinaryFile, readJsonFile } from '../input/readFile';
import { computeHash } from './computeHash';

/** Reads from a list of directories, where a later directory's file replaces an earlier one's. */
export class ContentFiles {
  readonly errors: string[] = [];
  /** The bytes of each image read so far, by image URL. */
  readonly images = new Map<string, Buffer>();

  constructor(private readonly directories: string[]) {
    assertNoErrors(
      directories
        .filter((directory) => !statSync(directory, { throwIfNoEntry: false })?.isDirectory())
        .map((directory) => `${directory}: Directory not found.`),
    );
  }

  /** For a missing file, returns its path in the last directory, which the error then names. */
  resolvePath(fileName: string): string {
    const filePaths = this.directories.map((directory) => path.join(directory, fileName));
    return filePaths.findLast((filePath) => existsSync(filePath)) ?? filePaths.at(-1) ?? fileName;
  }

  /** Returns the sorted names, without `extension`, of the files in `subdirectory`. */
  listBaseNames(subdirectory: string, extension: string): string[] {
    const baseNames = this.directories
      .map((directory) => path.join(directory, subdirectory))
      .flatMap((directory) => (existsSync(directory) ? readdirSync(directory) : []))
      .filter((fileName) => fileName.endsWith(extension) && !fileName.startsWith('.'))
      .map((fileName) => path.basename(fileName, extension));
    return uniq(baseNames).sort();
  }

  readJson<Value>(fileName: string, schema: z.ZodType<Value>): Value | undefined {
    return readJsonFile(this.resolvePath(fileName), schema, this.errors);
  }

  readCsv<Schema extends z.ZodObject>(
    fileName: string,
    schema: Schema,
  ): CsvRow<z.output<Schema>>[] {
    return readCsvFile(this.resolvePath(fileName), schema, this.errors);
  }

  /** Adds the file to `images` under the URL `<imageName>.<hash>.webp`. */
  readImage(fileName: string, imageName: string): { url: string; byteCount: number } | undefined {
    const filePath = this.resolvePath(fileName);
    const bytes = readBinaryFile(filePath, this.errors);
    if (!bytes) return undefined;

    const url = `${imageName}.${computeHash(bytes)}.webp`;
    if (bytes.toString('ascii', 8, 12) !== 'WEBP') {
      this.errors.push(`${filePath}: File is not a WebP image.`);
    }
    if (!imageUrlSchema.safeParse(url).success) {
      this.errors.push(
        `${filePath}: Expected a file name of lower-case letters, digits and hyphens.`,
      );
    }
    this.images.set(url, bytes);
    return { url, byteCount: bytes.length };
  }
}
