import { storage } from '@Services/storage';

export type Entry = readonly [key: string, value: string];

/** Undefined if there is no text, or if it is not JSON. */
export function parseJson(text: string | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

export const readJson = (key: string): unknown => parseJson(storage.getString(key));

/**
 * Writes the entries in order. If one is refused, those before it are put back as they were, and
 * the error is one that a user can act on.
 */
export function writeEntries(entries: readonly Entry[]): void {
  const overwritten: [key: string, value: string | undefined][] = [];
  try {
    for (const [key, value] of entries) {
      const old = storage.getString(key);
      storage.set(key, value);
      overwritten.push([key, old]);
    }
  } catch (cause) {
    for (const [key, old] of overwritten.reverse()) {
      if (old === undefined) storage.remove(key);
      else storage.set(key, old);
    }
    throw new Error("Couldn't save: the device's storage may be full. Nothing was changed.", {
      cause,
    });
  }
}
