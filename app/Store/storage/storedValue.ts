import { storage } from '@Services/storage';
import { z, type ZodObject, type ZodType } from 'zod';

import { readJson, writeEntries } from './access';
import { refreshSetAside, setAsideCopy } from './setAside';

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
    write: (value) => {
      const copies = isUnreadable() ? [setAsideCopy([key, storage.getString(key) ?? ''])] : [];
      writeEntries([...copies, [key, JSON.stringify(value)]]);
      if (copies.length > 0) refreshSetAside();
    },
  };
}

/** A stored object in which a field that is missing or unreadable takes its default alone. */
export function storedFields<Schema extends ZodObject<Record<string, ZodType>>>(
  key: string,
  schema: Schema,
  defaults: z.infer<Schema>,
): StoredValue<z.infer<Schema>> {
  const { write, isUnreadable } = storedValue<unknown>(key, schema.partial(), defaults);
  const read = (): z.infer<Schema> => {
    const stored = z.record(z.string(), z.unknown()).safeParse(readJson(key)).data ?? {};
    const readable = Object.entries(schema.shape).flatMap(([name, field]) => {
      const { success, data } = field.safeParse(stored[name]);
      return success ? [[name, data] as const] : [];
    });
    return { ...defaults, ...Object.fromEntries(readable) };
  };
  return { read, write, isUnreadable };
}
