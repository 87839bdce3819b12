import type { Plan } from '@Planner/plan';
import { type Splice, splicesBetween } from '@Planner/records/splices';
import { storage } from '@Services/storage';

import { type Entry, writeEntries } from './access';
import { afterSplices, cutIntoPieces, type Piece, pieceOf } from './pieces';
import {
  type ByCollection,
  byCollection,
  type CollectionName,
  COLLECTIONS,
  FORMAT,
  HEAD_KEY,
  headText,
  pieceKey,
} from './planHead';
import type { StoredPlan } from './readPlan';
import { refreshSetAside } from './setAside';

/** How a collection is to lie in storage, and what it takes to get there. */
interface Layout {
  pieces: Piece[];
  entries: Entry[];
  obsoleteKeys: string[];
}

type Arrange = (
  name: CollectionName,
  pieces: Piece[],
  records: readonly object[],
  newId: (name: CollectionName) => string,
) => Layout;

/** Stale and oversized pieces are cut afresh under new keys, which count once the head names them. */
const asCopies: Arrange = (name, pieces, records, newId) => {
  const layout: Layout = { pieces: [], entries: [], obsoleteKeys: [] };
  let [start, end] = [0, 0];
  const cutRun = (): void => {
    for (const { count, text } of cutIntoPieces(records.slice(start, end))) {
      const id = newId(name);
      layout.pieces.push(pieceOf(id, count, text));
      layout.entries.push([pieceKey(name, id), text]);
    }
  };
  for (const piece of pieces) {
    if (piece.isStale || piece.isOversized || piece.count === 0) {
      if (piece.id !== null) layout.obsoleteKeys.push(pieceKey(name, piece.id));
      end += piece.count;
      continue;
    }
    if (start < end) cutRun();
    layout.pieces.push(piece);
    start = end += piece.count;
  }
  cutRun();
  return layout;
};

/** Stale pieces are overwritten, which needs no more room than the plan grows by. */
const inPlace: Arrange = (name, pieces, records, newId) => {
  const layout: Layout = { pieces: [], entries: [], obsoleteKeys: [] };
  let end = 0;
  for (const piece of pieces) {
    end += piece.count;
    if (piece.count === 0) {
      if (piece.id !== null) layout.obsoleteKeys.push(pieceKey(name, piece.id));
    } else if (piece.isStale) {
      const id = piece.id ?? newId(name);
      const text = JSON.stringify(records.slice(end - piece.count, end));
      layout.pieces.push(pieceOf(id, piece.count, text));
      layout.entries.push([pieceKey(name, id), text]);
    } else {
      layout.pieces.push(piece);
    }
  }
  return layout;
};

/**
 * `changed` is the new plan, still in the old plan's pieces. The head is written last. What cannot
 * be read is set aside first, unless the room for that must come from the change itself.
 */
function write(changed: StoredPlan, arrange: Arrange, { setsAsideLast = false } = {}): StoredPlan {
  const { plan, toSetAside } = changed;
  let { nextPiece } = changed;
  const newId = (name: CollectionName): string => {
    const id = (nextPiece++).toString(36);
    return storage.contains(pieceKey(name, id)) ? newId(name) : id;
  };
  const layouts = byCollection((name) => arrange(name, changed.pieces[name], plan[name], newId));
  const pieces = byCollection((name) => layouts[name].pieces);
  const ids = byCollection((name) => pieces[name].map(({ id }) => id).filter((id) => id !== null));
  const head = headText(ids, nextPiece);
  const entries = COLLECTIONS.flatMap((name) => layouts[name].entries);

  writeEntries([
    ...(setsAsideLast ? [...entries, ...toSetAside] : [...toSetAside, ...entries]),
    [HEAD_KEY, head],
  ]);
  for (const name of COLLECTIONS) layouts[name].obsoleteKeys.forEach((key) => storage.remove(key));
  if (toSetAside.length > 0) refreshSetAside();
  const healthy = { problem: null, toSetAside: [], strayKeys: [] };
  return { plan, head, format: FORMAT, pieces, nextPiece, ...healthy };
}

/** A split that stopped between two pieces would part a series from its exceptions. */
function isSafeInPlace(
  { plan, pieces }: StoredPlan,
  before: Plan,
  splices: ByCollection<Splice<object>[]>,
): boolean {
  const stale = COLLECTIONS.flatMap((name) => pieces[name].filter(({ isStale }) => isStale));
  const isSplit =
    plan.events.length > before.events.length &&
    splices.events.some(({ removed }) => removed.length > 0);
  return stale.length <= 1 || !isSplit;
}

/**
 * Stores a change, writing only the pieces that it touches, or throws having stored nothing. With
 * no room for copies of those pieces it overwrites them, so that a full storage can be emptied.
 */
export function writePlan(plan: Plan, previous: StoredPlan): StoredPlan {
  previous.strayKeys.forEach((key) => storage.remove(key));
  // Pieces with no head would be salvaged, so half of a first import would open as the plan.
  const isFirst = previous.head === undefined && previous.plan.events.length === 0;
  const stored = isFirst ? write(previous, asCopies) : previous;
  const splices = byCollection((name) => splicesBetween<object>(stored.plan[name], plan[name]));
  const pieces = byCollection((name) => afterSplices(stored.pieces[name], splices[name]));
  const changed = { ...stored, plan, pieces };
  try {
    return write(changed, asCopies);
  } catch (error) {
    if (!isSafeInPlace(changed, stored.plan, splices)) throw error;
  }
  try {
    return migrated(write(changed, inPlace));
  } catch (error) {
    if (stored.toSetAside.length === 0) throw error;
  }
  return migrated(write(changed, inPlace, { setsAsideLast: true }));
}

/** The same plan in today's format and in small pieces; or as it was, if there is no room for that. */
export function migrated(stored: StoredPlan): StoredPlan {
  const isUpToDate =
    stored.format === FORMAT &&
    !COLLECTIONS.some((name) => stored.pieces[name].some(({ isOversized }) => isOversized));
  // Damage is left as it is until the user has been told of it.
  if (isUpToDate || stored.problem) return stored;
  try {
    stored.strayKeys.forEach((key) => storage.remove(key));
    return write(stored, asCopies);
  } catch {
    return { ...stored, strayKeys: [] };
  }
}
