import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { parseJson } from './access';

export const FORMAT = 2;
export const PLAN_PREFIX = 'plan.';
export const HEAD_KEY = `${PLAN_PREFIX}head`;
/** In the order of writing in place: an exception whose event has gone shows nowhere. */
export const COLLECTIONS = ['events', 'exceptions', 'categories'] as const;

export type CollectionName = (typeof COLLECTIONS)[number];
export type ByCollection<Value> = Record<CollectionName, Value>;

export const byCollection = <Value>(
  valueOf: (name: CollectionName) => Value,
): ByCollection<Value> => ({
  events: valueOf('events'),
  exceptions: valueOf('exceptions'),
  categories: valueOf('categories'),
});

export const pieceKey = (name: CollectionName, id: string): string => `${PLAN_PREFIX}${name}.${id}`;

export const pieceId = (name: CollectionName, key: string): string =>
  key.slice(pieceKey(name, '').length);

/** The one value that says which pieces make up the plan. */
export interface Head {
  format: number;
  /** The number from which new pieces are named. */
  nextPiece: number;
  pieceIds: ByCollection<string[]>;
}

const formatSchema = z.object({ format: z.number() });
const collectionsSchema = z.object(byCollection(() => z.string()));
const formatTwoSchema = collectionsSchema.extend({ nextPiece: z.int() });

/** How the head of each format that was ever released is read as today's. Null if it is damaged. */
const READERS: Record<number, (stored: unknown) => Head | null> = {
  // Format 1 names one key for each whole collection, which is a piece of any size.
  1: (stored) => {
    const keys = collectionsSchema.safeParse(stored).data;
    if (!keys) return null;
    return {
      format: 1,
      nextPiece: 0,
      pieceIds: byCollection((name) => [pieceId(name, keys[name])]),
    };
  },
  2: (stored) => {
    const head = formatTwoSchema.safeParse(stored).data;
    if (!head) return null;
    const pieceIds = byCollection((name) => head[name].split(' ').filter(Boolean));
    return { format: 2, nextPiece: head.nextPiece, pieceIds };
  },
};

/** Null if there is none, or if it is damaged. */
export function parseHead(text: string | undefined): Head | 'newer' | null {
  const stored = parseJson(text);
  const format = formatSchema.safeParse(stored).data?.format ?? 0;
  return format > FORMAT ? 'newer' : (READERS[format]?.(stored) ?? null);
}

/** It differs at every write, which is how another tab can tell that the plan has changed. */
export const headText = (pieceIds: Head['pieceIds'], nextPiece: number): string =>
  JSON.stringify({
    format: FORMAT,
    revision: randomUUID(),
    nextPiece,
    // A list in one string is the shortest, and the head is written with every change.
    ...byCollection((name) => pieceIds[name].join(' ')),
  });
