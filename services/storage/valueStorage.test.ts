import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createValueStorage } from './valueStorage';
import { createWriteGate } from './writeGate';

const TRUNCATED_TEXT = '{"formatVersion":1,"val';

function createStorage(scopeName = 'device', gate = createWriteGate()) {
  return createValueStorage(AsyncStorage, scopeName, gate);
}

async function listSetAsideTexts() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/unreadable/'));
  return (await AsyncStorage.multiGet(keys)).map(([, text]) => text);
}

describe('ValueStorage', () => {
  it('stores a value with the format version under the scope prefix', async () => {
    await createStorage().writeValue('count', 0);

    expect(await AsyncStorage.getItem('device/count')).toBe('{"formatVersion":1,"value":0}');
  });

  it('does not read the values of another scope', async () => {
    await createStorage('users/a').writeValue('count', 1);

    expect(await createStorage('users/ab').readValue('count', z.number())).toBeUndefined();
  });

  it('returns the other values when one is truncated', async () => {
    await createStorage().writeValue('items/a', 1);
    await AsyncStorage.setItem('device/items/b', TRUNCATED_TEXT);

    expect(await createStorage().readValues('items/', z.number())).toEqual(new Map([['a', 1]]));
  });

  it.each([
    ['truncated', TRUNCATED_TEXT],
    ['of another type', '{"formatVersion":1,"value":"one"}'],
    ['of a later format version', '{"formatVersion":2,"value":1}'],
  ])('keeps a value that is %s after its key is written again', async (_description, text) => {
    const storage = createStorage();
    await AsyncStorage.setItem('device/count', text);

    await storage.readValue('count', z.number());
    await storage.writeValue('count', 2);

    expect(await listSetAsideTexts()).toEqual([text]);
  });

  it('refuses a value that Android could not read back', async () => {
    await expect(createStorage().writeValue('text', 'é'.repeat(1_000_000))).rejects.toThrow(
      'the maximum is 1900000',
    );
  });

  it('refuses a write after the gate closes', async () => {
    const gate = createWriteGate();
    await gate.close();

    await expect(createStorage('device', gate).writeValue('count', 1)).rejects.toThrow('closed');
  });
});

describe.each([
  ['a full disk', ['setItem']],
  ['a read error', ['multiGet', 'getItem']],
])('an unreadable value that %s leaves under its key', (_description, failingMethodNames) => {
  let storage;
  let valueByKey;
  beforeEach(async () => {
    storage = createStorage();
    await AsyncStorage.setItem('device/items/a', TRUNCATED_TEXT);
    await storage.writeValue('items/b', 1);
    for (const name of failingMethodNames)
      AsyncStorage[name].mockRejectedValueOnce(new Error('EIO'));
    valueByKey = await storage.readValues('items/', z.number());
  });

  it('does not affect the other values', () => {
    expect(valueByKey).toEqual(new Map([['b', 1]]));
  });

  it('is listed as unreadable', async () => {
    expect(await storage.listUnreadableKeys()).toEqual(['items/a']);
  });

  it('is set aside before its key is written again', async () => {
    await storage.writeValue('items/a', 2);

    expect(await listSetAsideTexts()).toEqual([TRUNCATED_TEXT]);
  });
});
