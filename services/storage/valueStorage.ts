import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import { z } from 'zod';

import type { WriteGate } from './writeGate';

export const STORAGE_FORMAT_VERSION = 1;

/** Android stores a row above 2 MB and then fails to read it. */
const MAX_VALUE_BYTE_COUNT = 1_900_000;
/** Taps are handled between two reads, so a long catch log does not freeze the screen. */
const KEYS_PER_READ = 100;
const UNREADABLE_KEY_PREFIX = 'unreadable/';

const envelopeSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  value: z.unknown(),
});

export type KeyValueDatabase = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'multiGet' | 'setItem' | 'multiRemove'
>;

/** Versioned, validated values under one key prefix. All keys are relative to that prefix. */
export interface ValueStorage {
  /** Returns `undefined` when `key` is absent or its value is unreadable. */
  readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  /** Returns the readable values whose key starts with `keyPrefix`, by the rest of their key. */
  readValues<Value>(keyPrefix: string, schema: z.ZodType<Value>): Promise<Map<string, Value>>;
  writeValue(key: string, value: unknown): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
  /** Returns the original key of each unreadable value, so a key can repeat. */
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
  const unreadablePrefix = scopePrefix + UNREADABLE_KEY_PREFIX;
  /** The keys that still hold an unreadable value, which is set aside before their next write. */
  const blockedKeys = new Set<string>();

  /** Moves the value to a key that nothing writes, so that `key` can be used again. */
  async function setAsideValue(key: string): Promise<void> {
    const text = await readText(key);
    if (text !== null) await database.setItem(`${unreadablePrefix}${key}@${Date.now()}`, text);
    await database.multiRemove([scopePrefix + key]);
    blockedKeys.delete(key);
  }

  function readText(key: string): Promise<string | null> {
    return database.getItem(scopePrefix + key).catch(() => {
      blockedKeys.add(key);
      return null;
    });
  }

  /** `multiGet` rejects as a whole when the database cannot read one of its keys. */
  function readTexts(keys: string[]): Promise<(string | null)[]> {
    return database.multiGet(keys.map((key) => scopePrefix + key)).then(
      (items) => items.map(([, text]) => text),
      () => Promise.all(keys.map(readText)),
    );
  }

  async function readEntries<Value>(
    keys: string[],
    schema: z.ZodType<Value>,
  ): Promise<[string, Value][]> {
    const texts = await readTexts(keys);
    const entries: [string, Value][] = [];
    for (const [index, key] of keys.entries()) {
      const text = texts[index];
      if (typeof text !== 'string') continue;
      const value = parseStoredText(text, schema);
      if (value === undefined) {
        blockedKeys.add(key);
        // A full disk must not fail the launch.
        await gate.runWrite(() => setAsideValue(key)).catch(noop);
      } else {
        entries.push([key, value]);
      }
    }
    return entries;
  }

  return {
    async readValue(key, schema) {
      const [entry] = await readEntries([key], schema);
      return entry?.[1];
    },

    async readValues(keyPrefix, schema) {
      const fullKeys = await listKeys(database, scopePrefix + keyPrefix);
      const keys = fullKeys.map((fullKey) => fullKey.slice(scopePrefix.length));
      const entries = [];
      for (const keyBatch of chunk(keys, KEYS_PER_READ))
        entries.push(...(await readEntries(keyBatch, schema)));
      return new Map(entries.map(([key, value]) => [key.slice(keyPrefix.length), value]));
    },

    async writeValue(key, value) {
      const text = JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value });
      const byteCount = new TextEncoder().encode(text).length;
      if (byteCount > MAX_VALUE_BYTE_COUNT) {
        throw new Error(
          `Value of key "${key}" has ${byteCount} bytes; the maximum is ${MAX_VALUE_BYTE_COUNT}`,
        );
      }
      await gate.runWrite(async () => {
        if (blockedKeys.has(key)) await setAsideValue(key);
        await database.setItem(scopePrefix + key, text);
      });
    },

    removeValues: (keys) =>
      gate.runWrite(() =>
        removeKeys(
          database,
          keys.map((key) => scopePrefix + key),
        ),
      ),

    async listUnreadableKeys() {
      const setAsideKeys = (await listKeys(database, unreadablePrefix)).map((fullKey) =>
        fullKey.slice(unreadablePrefix.length, fullKey.lastIndexOf('@')),
      );
      return [...setAsideKeys, ...blockedKeys];
    },
  };
}
