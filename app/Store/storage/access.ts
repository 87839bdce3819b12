import { storage } from '@Services/storage';

/** The JSON under `key`; undefined if there is none, or if it is not JSON. */
export function readJson(key: string): unknown {
  try {
    return JSON.parse(storage.getString(key) ?? '');
  } catch {
    return undefined;
  }
}

/** Runs writes, and turns a failure into an error that a user can act on. */
export function writeToStorage<Result>(write: () => Result): Result {
  try {
    return write();
  } catch (cause) {
    throw new Error("Couldn't save: the device's storage may be full. Nothing was changed.", {
      cause,
    });
  }
}
