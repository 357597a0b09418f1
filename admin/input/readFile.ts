import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';

import { isPrimitive } from 'es-toolkit/predicate';
import { z } from 'zod';

const MAX_FILE_MEGABYTES = 20;

/** Like every reader here, appends to `errors` and returns `undefined` for an unusable file. */
export function readBinaryFile(filePath: string, errors: string[]): Buffer | undefined {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    errors.push(`${filePath}: File not found.`);
    return undefined;
  }
  if (stats.size > MAX_FILE_MEGABYTES * 1_000_000) {
    errors.push(
      `${filePath}: File is too large (${stats.size} bytes). The limit is ${MAX_FILE_MEGABYTES} MB.`,
    );
    return undefined;
  }
  return readFileSync(filePath);
}

export function readTextFile(filePath: string, errors: string[]): string | undefined {
  const bytes = readBinaryFile(filePath, errors);
  if (!bytes) return undefined;
  if (!isUtf8(bytes)) {
    errors.push(`${filePath}: File is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".`);
    return undefined;
  }
  return new TextDecoder().decode(bytes);
}

export function readJsonFile<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
  errors: string[],
): Value | undefined {
  const text = readTextFile(filePath, errors);
  if (text === undefined) return undefined;

  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    errors.push(`${filePath}: File is not valid JSON (${String(error)}).`);
    return undefined;
  }

  const result = schema.safeParse(json, { reportInput: true });
  for (const { path, input, message } of result.error?.issues ?? []) {
    const property = path.length > 0 ? `, property ${z.core.toDotPath(path)}` : '';
    const value =
      input !== undefined && isPrimitive(input) ? `, value ${JSON.stringify(input)}` : '';
    errors.push(`${filePath}${property}${value}: ${message}`);
  }
  return result.data;
}
