import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { WriteGate } from './writeGate';

export const STORAGE_FORMAT_VERSION = 1;

/** Android stores a row above 2 MB and then fails to read it. */
const MAX_VALUE_BYTE_COUNT = 1_900_000;
const UNREADABLE_KEY_PREFIX = 'unreadable/';

const envelopeSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  value: z.unknown(),
});

export type KeyValueDatabase = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'setItem' | 'multiRemove'
>;

/** Versioned, validated values under one key prefix. All keys are relative to that prefix. */
export interface ValueStorage {
  /** Returns `undefined` when `key` is absent or its value is unreadable. */
  readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  /** Returns the readable values whose key starts with `keyPrefix`, by the rest of their key. */
  readValues<Value>(keyPrefix: string, schema: z.ZodType<Value>): Promise<Map<string, Value>>;
  writeValue(key: string, value: unknown): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
  /** Lists the values that were set aside as unreadable, each as `<original key>@<epoch ms>`. */
  listUnreadableKeys(): Promise<string[]>;
}

function parseStoredText<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return undefined;
  }
}

async function listKeys(database: KeyValueDatabase, keyPrefix: string): Promise<string[]> {
  return (await database.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

async function removeKeys(database: KeyValueDatabase, keys: string[]): Promise<void> {
  // Android rejects an empty list.
  if (keys.length > 0) await database.multiRemove(keys);
}

export async function eraseValueStorage(
  database: KeyValueDatabase,
  scopeName: string,
): Promise<void> {
  await removeKeys(database, await listKeys(database, `${scopeName}/`));
}

export function createValueStorage(
  database: KeyValueDatabase,
  scopeName: string,
  gate: WriteGate,
): ValueStorage {
  const scopePrefix = `${scopeName}/`;

  /** Moves `text` to a key that nothing writes, so that the original key can be used again. */
  function setAsideText(fullKey: string, text: string): Promise<void> {
    const key = fullKey.slice(scopePrefix.length);
    return gate.runWrite(async () => {
      await database.setItem(`${scopePrefix}${UNREADABLE_KEY_PREFIX}${key}@${Date.now()}`, text);
      await database.multiRemove([fullKey]);
    });
  }

  async function readEntries<Value>(
    fullKeys: string[],
    schema: z.ZodType<Value>,
  ): Promise<[string, Value][]> {
    const entries: [string, Value][] = [];
    for (const [fullKey, text] of await database.multiGet(fullKeys)) {
      if (typeof text !== 'string') continue;
      const value = parseStoredText(text, schema);
      if (value === undefined) await setAsideText(fullKey, text);
      else entries.push([fullKey, value]);
    }
    return entries;
  }

  return {
    async readValue(key, schema) {
      const [entry] = await readEntries([scopePrefix + key], schema);
      return entry?.[1];
    },

    async readValues(keyPrefix, schema) {
      const fullPrefix = scopePrefix + keyPrefix;
      const entries = await readEntries(await listKeys(database, fullPrefix), z.compile(schema));
      return new Map(entries.map(([fullKey, value]) => [fullKey.slice(fullPrefix.length), value]));
    },

    async writeValue(key, value) {
      const text = JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value });
      const byteCount = new TextEncoder().encode(text).length;
      if (byteCount > MAX_VALUE_BYTE_COUNT) {
        throw new Error(
          `Value of key "${key}" has ${byteCount} bytes; the maximum is ${MAX_VALUE_BYTE_COUNT}`,
        );
      }
      await gate.runWrite(() => database.setItem(scopePrefix + key, text));
    },

    removeValues: (keys) =>
      gate.runWrite(() =>
        removeKeys(
          database,
          keys.map((key) => scopePrefix + key),
        ),
      ),

    async listUnreadableKeys() {
      const fullPrefix = scopePrefix + UNREADABLE_KEY_PREFIX;
      return (await listKeys(database, fullPrefix)).map((key) => key.slice(fullPrefix.length));
    },
  };
}
