import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createJSONStorage } from 'zustand/middleware';

/** Android accepts a value of over 2 MB, and can then never read it back. */
const MOST_BYTES = 1_900_000;
const DAMAGED = '.damaged';

const fits = (text: string) =>
  text.length * 3 <= MOST_BYTES || new TextEncoder().encode(text).length <= MOST_BYTES;

export const deviceStorage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
  async setItem(key: string, text: string) {
    if (!fits(text)) throw new Error(`${key} has grown too large to store.`);
    await AsyncStorage.setItem(key, text);
  },
};

/** A value that is cut short, or that a later release wrote, is moved out of the next write's way. */
async function readOrSetAside(key: string, version: number): Promise<string | null> {
  const text = await deviceStorage.getItem(key);
  if (text === null) return null;
  try {
    z.object({ state: z.object({}), version: z.int().max(version) }).parse(JSON.parse(text));
    return text;
  } catch {
    await deviceStorage.setItem(key + DAMAGED, text);
    await deviceStorage.removeItem(key);
    return null;
  }
}

export async function eraseDamagedValuesOf(userId: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.endsWith(DAMAGED));
  for (const key of keys) {
    if ((await deviceStorage.getItem(key))?.includes(userId)) await deviceStorage.removeItem(key);
  }
}

/**
 * Where a zustand store is kept on the device; `restoreDevice` reads it. Raise `version` when the
 * stored shape changes, and give that store a `migrate`, so that an update loses nothing.
 */
export function onDevice<Stored>(name: string, version: number) {
  const getItem = (key: string) => readOrSetAside(key, version);
  return {
    name: `certspar.${name}`,
    version,
    storage: createJSONStorage<Stored>(() => ({ ...deviceStorage, getItem })),
    skipHydration: true,
  };
}
