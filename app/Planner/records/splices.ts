/** A run of records that gave way to another. `at` is its position in the older collection. */
export interface Splice<Item> {
  at: number;
  removed: Item[];
  added: Item[];
}

/** The longest run of records replaced one for one that is found without a search. */
const SHORT_RUN = 32;
/** Past this many searches of a collection, indexing it costs less. */
const MOST_SEARCHES = 16;

/** Like `indexOf`, but fast for any number of calls. */
function finderIn<Item>(records: readonly Item[]): (record: Item, from: number) => number {
  let searches = 0;
  const positions = new Map<Item, number>();
  return (record, from) => {
    if (++searches <= MOST_SEARCHES) return records.indexOf(record, from);
    if (positions.size === 0) records.forEach((one, position) => positions.set(one, position));
    const position = positions.get(record) ?? -1;
    return position < from ? -1 : position;
  };
}

/** How many records in a row the two have in common. It runs for the whole plan at every save. */
function commonRun(
  before: readonly object[],
  from: number,
  after: readonly object[],
  to: number,
): number {
  const [end, shift] = [before.length, to - from];
  let at = from;
  while (at < end && before[at] === after[at + shift]) at++;
  return at - from;
}

function findSplices<Item extends object>(
  before: readonly Item[],
  after: readonly Item[],
): Splice<Item>[] {
  const find = finderIn(after);

  /** The next positions, in `before` and in `after`, at which the two agree again. */
  function nextAgreement(from: number, to: number): [number, number] {
    for (let run = 1; run <= SHORT_RUN && from + run < before.length; run++) {
      if (before[from + run] === after[to + run]) return [from + run, to + run];
    }
    for (let at = from, record; (record = before[at]); at++) {
      const found = find(record, to);
      if (found !== -1) return [at, found];
    }
    return [before.length, after.length];
  }

  const splices: Splice<Item>[] = [];
  for (let [from, to] = [0, 0]; ;) {
    const common = commonRun(before, from, after, to);
    const [at, addedAt] = [from + common, to + common];
    if (at === before.length && addedAt === after.length) return splices;
    [from, to] = nextAgreement(at, addedAt);
    splices.push({ at, removed: before.slice(at, from), added: after.slice(addedAt, to) });
  }
}

// Storage, Undo and the reminders each ask about the same change.
const known = new WeakMap<object, WeakMap<object, Splice<object>[]>>();

/** What turns one version of a collection into another, in order. Records compare by identity. */
export function splicesBetween<Item extends object>(
  before: readonly Item[],
  after: readonly Item[],
): Splice<Item>[] {
  if (before === after) return [];
  const fromBefore = known.get(before) ?? new WeakMap<object, Splice<object>[]>();
  const splices = fromBefore.get(after) ?? findSplices(before, after);
  known.set(before, fromBefore.set(after, splices));
  return splices as Splice<Item>[];
}

/** The records that only the older version has, and those that only the newer has. */
export function recordsChanged<Item extends object>(
  before: readonly Item[],
  after: readonly Item[],
): { removed: Item[]; added: Item[] } {
  const splices = splicesBetween(before, after);
  return {
    removed: splices.flatMap(({ removed }) => removed),
    added: splices.flatMap(({ added }) => added),
  };
}
