import { storage } from '@Services/storage';
import type { ZodType } from 'zod';

import { readJson, writeToStorage } from './access';
import { setAside } from './setAside';

interface StoredValue<Value> {
  read: () => Value;
  /** Throws if the value could not be stored. */
  write: (value: Value) => void;
  isUnreadable: () => boolean;
}

/** One small JSON value. If it cannot be read, the fallback is used, and a write sets it aside. */
export function storedValue<Value>(
  key: string,
  schema: ZodType<Value>,
  fallback: Value,
): StoredValue<Value> {
  const isUnreadable = (): boolean =>
    storage.contains(key) && !schema.safeParse(readJson(key)).success;
  return {
    isUnreadable,
    read: () => schema.safeParse(readJson(key)).data ?? fallback,
    write: (value) =>
      writeToStorage(() => {
        if (isUnreadable()) setAside([key]);
        storage.set(key, JSON.stringify(value));
      }),
  };
}
