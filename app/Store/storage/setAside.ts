import { storage } from '@Services/storage';
import { randomUUID } from 'expo-crypto';

const PREFIX = 'setAside.';

/** Keeps a copy of values that could not be read, so that nothing ever overwrites them. */
export function setAside(keys: string[]): void {
  const batch = randomUUID();
  for (const key of keys) {
    const raw = storage.getString(key);
    if (raw !== undefined) storage.set(`${PREFIX}${batch}.${key}`, raw);
  }
}

export const setAsideKeys = (): string[] =>
  storage.getAllKeys().filter((key) => key.startsWith(PREFIX));

/** Everything that was set aside, as a JSON object of the raw values by key. */
export const setAsideText = (): string =>
  JSON.stringify(Object.fromEntries(setAsideKeys().map((key) => [key, storage.getString(key)])));
