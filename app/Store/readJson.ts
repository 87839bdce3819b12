import { storage } from '@Services/storage';

/** The JSON under `key`; undefined if there is none, or if it is not JSON. */
export function readJson(key: string): unknown {
  try {
    return JSON.parse(storage.getString(key) ?? '');
  } catch {
    return undefined;
  }
}
