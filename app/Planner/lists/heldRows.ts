import type { UpcomingRow } from './upcomingRows';

/** The new words of a row, in its old shape. */
function inOldShape(
  old: UpcomingRow,
  fresh: UpcomingRow | undefined,
  isPressed: boolean,
): UpcomingRow {
  if (!fresh) return old;
  if (old.kind === 'card' && fresh.kind === 'card') {
    // A card's note lies under its buttons, so only the pressed card's may come or go.
    return { ...fresh, role: old.role, note: isPressed ? fresh.note : old.note };
  }
  if (old.kind === 'ended' && fresh.kind === 'card') {
    return { ...old, occurrence: fresh.occurrence, status: fresh.status };
  }
  return old.kind === fresh.kind ? fresh : old;
}

/**
 * A list that holds still under the finger. `held` are the rows as they were, down to the pressed
 * one: they keep their places and heights, and take their words from `all`. The rest of `shown` follows.
 */
export function heldRows(
  held: readonly UpcomingRow[],
  shown: readonly UpcomingRow[],
  all: readonly UpcomingRow[],
): UpcomingRow[] {
  const fresh = new Map(all.map((row) => [row.key, row]));
  const heldKeys = new Set(held.map(({ key }) => key));
  return [
    ...held.map((row) => inOldShape(row, fresh.get(row.key), row === held.at(-1))),
    ...shown.filter(({ key, kind }) => !heldKeys.has(key) && kind !== 'freeNow'),
  ];
}
