import { storage } from '@Services/storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { Entry } from './access';

const PREFIX = 'setAside.';
const MARK_PREFIX = `${PREFIX}mark.`;

/** The entry that keeps a copy of unreadable text, so that its own key can be written again. */
export const setAsideCopy = ([key, text]: Entry): Entry => [
  `${PREFIX}${randomUUID()}.${key}`,
  text,
];

/** The entry that keeps a value under its own key for good. Unlike a copy, it needs no room. */
export const setAsideMark = (key: string): Entry => [MARK_PREFIX + key, ''];

export const isMarkedSetAside = (key: string): boolean => storage.contains(MARK_PREFIX + key);

const setAsideKeys = (): string[] =>
  storage
    .getAllKeys()
    .filter((key) => key.startsWith(PREFIX))
    .map((key) => (key.startsWith(MARK_PREFIX) ? key.slice(MARK_PREFIX.length) : key));

/** Everything that was set aside, as a JSON object of the raw values by key. */
export const setAsideText = (): string =>
  JSON.stringify(Object.fromEntries(setAsideKeys().map((key) => [key, storage.getString(key)])));

export const useSetAside = create(() => ({ hasAny: false }));

/** Call it after opening storage, and after setting something aside. */
export const refreshSetAside = (): void =>
  useSetAside.setState({ hasAny: setAsideKeys().length > 0 });
