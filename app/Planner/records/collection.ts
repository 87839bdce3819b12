type Key = string | number;
type KeysOf<Item> = (record: Item) => readonly Key[];
type Groups<Item> = Map<Key, readonly Item[]>;

/** `built` is shared by every later version of a collection; `changed` has the groups edited since. */
interface Index<Item> {
  built: Groups<Item>;
  changed: Groups<Item>;
}

/** A record and what takes its place. With no `before` it is new; with no `after` it is removed. */
export interface Replacement<Item> {
  before?: Item;
  after?: Item;
}

const NONE: readonly never[] = [];
/** Past this many edited groups, building an index afresh costs less than carrying it along. */
const MOST_CHANGED_GROUPS = 1000;

function build<Item>(records: readonly Item[], keysOf: KeysOf<Item>): Index<Item> {
  const built = new Map<Key, Item[]>();
  // Indexed loops, since an engine with no JIT pays for an iterator on every record.
  for (let at = 0; at < records.length; at++) {
    const record = records[at] as Item;
    const keys = keysOf(record);
    for (let nth = 0; nth < keys.length; nth++) {
      const key = keys[nth] as Key;
      const group = built.get(key);
      if (group) group.push(record);
      else built.set(key, [record]);
    }
  }
  return { built, changed: new Map() };
}

const groupIn = <Item>({ built, changed }: Index<Item>, key: Key): readonly Item[] =>
  changed.get(key) ?? built.get(key) ?? NONE;

/** A changed record keeps its place, and new ones go last. */
function replaceIn<Item>(records: readonly Item[], replacements: Replacement<Item>[]): Item[] {
  const result = records.slice();
  const removed: number[] = [];
  let at = 0;
  for (const { before, after } of replacements) {
    if (before === undefined) {
      if (after !== undefined) result.push(after);
      continue;
    }
    // Records mostly come in the collection's order, so one pass finds them all.
    at = records.indexOf(before, at);
    if (at === -1) at = records.indexOf(before);
    if (at === -1) throw new Error('This event no longer exists.');
    if (after === undefined) removed.push(at);
    else result[at] = after;
  }
  if (removed.length === 0) return result;
  const cuts = [-1, ...removed.sort((a, b) => a - b)];
  return ([] as Item[]).concat(...cuts.map((cut, nth) => result.slice(cut + 1, cuts[nth + 1])));
}

function carry<Item>(
  index: Index<Item>,
  keysOf: KeysOf<Item>,
  replacements: Replacement<Item>[],
): Index<Item> {
  const byKey = new Map<Key, Replacement<Item>[]>();
  for (const { before, after } of replacements) {
    const [left, joined] = [before ? keysOf(before) : NONE, after ? keysOf(after) : NONE];
    for (const key of new Set([...left, ...joined])) {
      if (!byKey.has(key)) byKey.set(key, []);
      byKey.get(key)?.push({
        before: left.includes(key) ? before : undefined,
        after: joined.includes(key) ? after : undefined,
      });
    }
  }
  const changed = new Map(index.changed);
  byKey.forEach((inGroup, key) => changed.set(key, replaceIn(groupIn(index, key), inGroup)));
  return { built: index.built, changed };
}

/**
 * Finds the records of one kind of collection by key. An index is built on first use, belongs to
 * the array's identity, and is carried over to the next array by `replace`, so that an edit costs
 * the same in a plan of any size.
 */
export class Collection<Item extends object> {
  private readonly lookups = new Map<KeysOf<Item>, WeakMap<readonly Item[], Index<Item>>>();

  lookupBy(keysOf: KeysOf<Item>): (records: readonly Item[], key: Key) => readonly Item[] {
    const indexes = new WeakMap<readonly Item[], Index<Item>>();
    this.lookups.set(keysOf, indexes);
    return (records, key) => {
      let index = indexes.get(records);
      if (!index) indexes.set(records, (index = build(records, keysOf)));
      return groupIn(index, key);
    };
  }

  /** The same array if there is nothing to replace. */
  replace(records: Item[], replacements: Replacement<Item>[]): Item[] {
    if (replacements.length === 0) return records;
    const replaced = replaceIn(records, replacements);
    this.lookups.forEach((indexes, keysOf) => {
      const index = indexes.get(records);
      if (index && index.changed.size < MOST_CHANGED_GROUPS) {
        indexes.set(replaced, carry(index, keysOf, replacements));
      }
    });
    return replaced;
  }
}
