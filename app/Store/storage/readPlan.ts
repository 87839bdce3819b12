import { STARTING_CATEGORIES } from '@Planner/categories';
import { categorySchema, eventSchema, exceptionSchema, type Plan } from '@Planner/plan';
import { occurrenceKey } from '@Planner/repeat/occurrences';
import { isKnownZone } from '@Planner/time/zones';
import { storage } from '@Services/storage';
import { z, type ZodType } from 'zod';

import { type Entry, parseJson } from './access';
import { type Piece, pieceOf, unstoredPiece } from './pieces';
import {
  type ByCollection,
  byCollection,
  type CollectionName,
  COLLECTIONS,
  FORMAT,
  HEAD_KEY,
  parseHead,
  pieceId,
  pieceKey,
  PLAN_PREFIX,
} from './planHead';
import { isMarkedSetAside, setAsideCopy, setAsideMark } from './setAside';

/** A plan, and what the next write needs to know of how it lies in storage. */
export interface StoredPlan {
  plan: Plan;
  /** The head as it was read or written. If storage holds another, someone else has written. */
  head: string | undefined;
  format: number;
  pieces: ByCollection<Piece[]>;
  nextPiece: number;
  /** Why `plan` is not all that storage holds. */
  problem: 'damaged' | 'newer' | null;
  /** What keeps the unreadable data safe. The next write stores it. */
  toSetAside: Entry[];
  /** What an interrupted write left behind. */
  strayKeys: string[];
}

interface ReadCollection<Item> {
  records: Item[];
  pieces: Piece[];
  toSetAside: Entry[];
  isDamaged: boolean;
}

interface RecordKind<Item> {
  schema: ZodType<Item, Item>;
  keyOf: (record: Item) => string;
  /** For a first run, or if nothing of the collection can be read. */
  fallback: Item[];
}

/** Compiling a schema costs as much as checking this many records without it. */
const FEW_RECORDS = 100;

/** An event in a zone that cannot be resolved would stop every screen from drawing. */
const hasKnownZone = (record: object): boolean =>
  !('timeZone' in record) || isKnownZone(String(record.timeZone));

function readCollection<Item extends object>(
  name: CollectionName,
  ids: string[],
  hasHead: boolean,
  { schema, keyOf, fallback }: RecordKind<Item>,
): ReadCollection<Item> {
  const found = ids.map((id) => {
    const text = storage.getString(pieceKey(name, id));
    const value = parseJson(text);
    return { id, text, stored: Array.isArray(value) ? (value as unknown[]) : null };
  });
  const total = found.reduce((sum, { stored }) => sum + (stored?.length ?? 0), 0);
  // Compiled, and with no copies made: this runs for every record before the first screen.
  const checker = total > FEW_RECORDS ? z.compile(schema) : schema;
  const isReadable = (record: unknown): record is Item =>
    z.validate(checker, record) && hasKnownZone(record);
  // With no head to choose between them, a piece and its newer copy may both be there.
  const seen = new Set<string>();
  const isFirst = (record: Item): boolean => seen.size < seen.add(keyOf(record)).size;

  const read: ReadCollection<Item> = { records: [], pieces: [], toSetAside: [], isDamaged: false };
  const runs: Item[][] = [];
  for (const { id, text, stored } of found) {
    const key = pieceKey(name, id);
    const readable = stored?.filter(isReadable) ?? [];
    const records = hasHead ? readable : readable.filter(isFirst);
    const isWhole = records.length === stored?.length;
    if (!isWhole) read.isDamaged = true;
    if (text === undefined) continue;
    if (!stored || (!isWhole && records.length === 0)) {
      read.toSetAside.push(setAsideMark(key));
      continue;
    }
    if (!isWhole) {
      const kept = new Set<unknown>(records);
      const rest = stored.filter((record) => !kept.has(record));
      read.toSetAside.push(setAsideCopy([key, JSON.stringify(rest)]));
    }
    runs.push(records);
    read.pieces.push({ ...pieceOf(id, records.length, text), isStale: !isWhole });
  }
  if (runs.length > 0) return { ...read, records: read.records.concat(...runs) };
  const records = hasHead && !read.isDamaged ? [] : fallback;
  return { ...read, records, pieces: [unstoredPiece(records.length)] };
}

export const isCurrent = ({ head }: StoredPlan): boolean => storage.getString(HEAD_KEY) === head;

/** Reads whatever is readable, in any format that was ever released, and writes nothing. */
export function readPlan(): StoredPlan {
  const headText = storage.getString(HEAD_KEY);
  const parsed = parseHead(headText);
  const head = parsed === 'newer' ? null : parsed;
  const named = new Set(
    COLLECTIONS.flatMap((name) => head?.pieceIds[name].map((id) => pieceKey(name, id)) ?? []),
  ).add(HEAD_KEY);
  const unnamed = storage
    .getAllKeys()
    .filter((key) => key.startsWith(PLAN_PREFIX) && !named.has(key) && !isMarkedSetAside(key));

  // With no head to say which pieces are current, those that are there beat an empty plan.
  const salvagedKeys = (name: CollectionName): string[] =>
    parsed ? [] : unnamed.filter((key) => key.startsWith(pieceKey(name, '')));
  const idsOf = (name: CollectionName): string[] =>
    head?.pieceIds[name] ?? salvagedKeys(name).map((key) => pieceId(name, key));
  const read = <Item extends object>(
    name: CollectionName,
    kind: RecordKind<Item>,
  ): ReadCollection<Item> => readCollection(name, idsOf(name), head !== null, kind);
  const idOf = ({ id }: { id: string }): string => id;
  const collections = {
    events: read('events', { schema: eventSchema, keyOf: idOf, fallback: [] }),
    exceptions: read('exceptions', { schema: exceptionSchema, keyOf: occurrenceKey, fallback: [] }),
    categories: read('categories', {
      schema: categorySchema,
      keyOf: idOf,
      fallback: STARTING_CATEGORIES,
    }),
  };
  const { events, exceptions, categories } = collections;

  const unreadHead: Entry[] = headText !== undefined && !head ? [[HEAD_KEY, headText]] : [];
  const isDamaged =
    unreadHead.length > 0 || COLLECTIONS.some((name) => collections[name].isDamaged);
  const salvaged = new Set(COLLECTIONS.flatMap(salvagedKeys));
  const strayKeys = unnamed.filter((key) => !salvaged.has(key));
  return {
    plan: {
      events: events.records,
      exceptions: exceptions.records,
      categories: categories.records,
    },
    head: headText,
    format: head?.format ?? FORMAT,
    pieces: byCollection((name) => collections[name].pieces),
    nextPiece: head?.nextPiece ?? 0,
    problem: parsed === 'newer' ? 'newer' : isDamaged ? 'damaged' : null,
    toSetAside: [
      ...unreadHead.map(setAsideCopy),
      ...COLLECTIONS.flatMap((name) => collections[name].toSetAside),
      // Beside damage, a stray piece may be the only copy of what was lost.
      ...(isDamaged ? strayKeys.map(setAsideMark) : []),
    ],
    strayKeys: isDamaged ? [] : strayKeys,
  };
}
